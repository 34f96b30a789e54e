import fc from 'fast-check';

export function note(id, text, changes = {}) {
  return { id, text, pinned: false, colour: 'none', createdAt: 1000, updatedAt: 1000, pinnedAt: null, ...changes };
}

/** Each is one character to a reader, and joins none of its neighbours. */
const characters = [
  ...'aAbiIsSkz019 \n\t.+(\\"\'’“,{$',
  ...'éÉßẞİıøŁœǆﬁΣσςάᾳЙйЁжაԵ',
  ...'牛奶かがカｶＡ２한ㅋㅠبא𝐀😀≠',
  ...['e\u0301', 'ｶﾞ', 'कि', 'กำ', '👍🏽', '🇩🇪', '👨‍👩‍👧', '❤️'],
];
export const characterLists = (maxLength = 30) => fc.array(fc.constantFrom(...characters), { minLength: 1, maxLength, size: 'max' });
export const texts = (maxLength = 30) => characterLists(maxLength).map((list) => list.join(''));
export const noteTexts = (maxLength = 30) => texts(maxLength).map((text) => `x${text}`.trim());
export const codePoints = (text) => [...text].length;
