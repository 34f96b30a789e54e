import { resetWatch } from '../../../__tests__/support/fakeWatch';

import { languageOptions, shortNameOf } from '../languages';
import { canonicalTag, mayBeSupported } from '../tags';

beforeEach(() => resetWatch());
const tagsOf = (...given) => languageOptions(...given).map(({ tag }) => tag);

test.each([
  ['de_DE', 'de-DE'],
  [' DE-de ', 'de-DE'],
  ['de-DE-u-mu-celsius', 'de-DE'],
  ['zh_CN_#Hans', 'zh-Hans-CN'],
  ['cmn-hans-cn', 'cmn-Hans-CN'],
  ['es-419', 'es-419'],
  ['fil', 'fil'],
])(
  '%j is spelt %j',
  (tag, expected) => {
    expect(canonicalTag(tag)).toBe(expected);
  },
);

test('a language is unsupported only when a list leaves it out', () => {
  expect([['de_de'], [], ['de-AT']].map((supported) => mayBeSupported('de-DE', supported))).toEqual([true, true, false]);
});

test("the chosen language comes first, then the watch's own, then the rest by name, each once", () => {
  expect(tagsOf(['ja-JP', 'fr_FR', 'it-IT', 'it_it', 'es-ES', 'it-CH'], ['it-IT'], 'fr-fr')).toEqual(['fr-FR', 'it-CH', 'it-IT', 'es-ES', 'ja-JP']);
});

test("with no list from the service, the watch's languages and common ones are offered", () => {
  expect(tagsOf([], ['nb-NO'], null)).toEqual(['nb-NO', ...Array(11).fill(expect.any(String))]);
  expect(tagsOf([], ['nb-NO'], null)).toContain('en-US');
});

test('the short name is the language and its region code', () => {
  expect(['pt_br', 'fr'].map(shortNameOf)).toEqual(['Language pt (BR)', 'Language fr']);
});
