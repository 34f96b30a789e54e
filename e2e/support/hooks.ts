import { After, AfterAll, Before, BeforeAll, setDefaultTimeout, setWorldConstructor, Status } from '@cucumber/cucumber';
import assert from 'node:assert/strict';
import { closeRig, openRig } from './rig';
import { Wearer } from './wearer';

setWorldConstructor(Wearer);
setDefaultTimeout(60_000);

// The first start may have to install a browser.
BeforeAll({ timeout: 600_000 }, openRig);
AfterAll(closeRig);

Before({ tags: '@axe' }, function(this: Wearer) {
  this.checksAccessibility = true;
});

After({ name: 'No uncaught error, and no request beyond the local server' }, async function(this: Wearer, { result }) {
  const incidents = await this.finish(result?.status === Status.PASSED);
  assert.deepEqual(incidents, []);
});
