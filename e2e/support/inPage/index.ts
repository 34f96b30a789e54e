/** Bundled and run in the page before the app, as `window.probe`. */
import { isInView, isTextEndInView } from './inView';
import { acknowledgeNotice, unacknowledgedNotices } from './notices';
import { roundFitFaults } from './roundFit';
import { scrollerOf, topScreen } from './screen';
import { caughtUp, drawn } from './waiting';

const probe = { acknowledgeNotice, caughtUp, drawn, isInView, isTextEndInView, roundFitFaults, scrollerOf, topScreen, unacknowledgedNotices };

declare global {
  interface Window {
    probe: typeof probe;
  }
}

window.probe = probe;
