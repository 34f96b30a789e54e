const plainAscii = /^[\t-\r -~]*$/;
/** Letters that Unicode does not take apart, and typographic quotes, after upper-casing. */
const plainForms: Record<string, string> = {
  ẞ: 'SS',
  Æ: 'AE',
  Œ: 'OE',
  Ø: 'O',
  Ł: 'L',
  Đ: 'D',
  Ħ: 'H',
  Ŧ: 'T',
  '‘': "'",
  '’': "'",
  '‚': "'",
  '‛': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‟': '"',
};
const hasPlainForm = new RegExp(`[${Object.keys(plainForms).join('')}]`, 'g');
/** The accents of Latin, Greek and Cyrillic, but not the stroke of ≠. */
// eslint-disable-next-line no-misleading-character-class -- the marks are meant one by one
const accents = /[\u0300-\u0337\u0339-\u036F\u0483-\u0489\u1AB0-\u1AFF\u1DC0-\u1DFF\uFE20-\uFE2F]/g;
/** Variation selectors, soft hyphen, joiners and direction marks. */
const undrawn = /[\uFE00-\uFE0F\u00AD\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;
/** Korean letters written on their own (ㅋㅋㅠㅠ) stay out: normalising would fuse them into syllables. */
const normalisable = /[^\u3131-\u318E\uFFA0-\uFFDC]+/g;
const unevenSpace = /\s{2,}|[^\S ]/g;

function foldRun(run: string): string {
  // Upper case is the form with no special cases by position (σ, ς) or language (i, ı).
  return run.normalize('NFKD').toUpperCase().replace(accents, '').replace(undrawn, '').replace(hasPlainForm, (letter) => plainForms[letter]!).normalize('NFC');
}

/**
 * What search compares: the same in every watch language, and blind to case, accents, width, kind of quote and blank space.
 * The key of a longer start of a text is never shorter, which is how a match is traced back to the text.
 */
export function searchKeyOf(text: string): string {
  const folded = plainAscii.test(text) ? text.toUpperCase() : text.replace(normalisable, foldRun);
  return folded.replace(unevenSpace, ' ');
}

export function queryKeyOf(query: string): string {
  return searchKeyOf(query).trim();
}
