import { dictation } from '.';
import { canonicalTag, regionCodeOf } from './tags';

export interface LanguageOption {
  readonly tag: string;
  /** In the language itself: "Deutsch". */
  readonly title: string;
  /** In English: "German (Germany)". For English itself, the region alone. */
  readonly detail: string;
}

/** Offered when the speech service will not say what it supports. */
const commonTags = ['en-US', 'en-GB', 'es-ES', 'fr-FR', 'de-DE', 'it-IT', 'pt-BR', 'hi-IN', 'ja-JP', 'ko-KR', 'zh-CN'];

const shortNames = new Map<string, string>();

/** "German (DE)": short enough for the top of the listening screen, which asks for it at every word. */
export function shortNameOf(tag: string): string {
  if (!shortNames.has(tag)) {
    const name = dictation.namesOf(canonicalTag(tag)).language || tag;
    const region = regionCodeOf(tag);
    shortNames.set(tag, region === undefined ? name : `${name} (${region})`);
  }
  return shortNames.get(tag)!;
}

function optionOf(tag: string): LanguageOption {
  const { language, region, nativeLanguage } = dictation.namesOf(tag);
  const title = nativeLanguage || language || tag;
  const inEnglish = region === '' ? language : `${language} (${region})`;
  return { tag, title: title.charAt(0).toUpperCase() + title.slice(1), detail: title === language && region !== '' ? region : inEnglish };
}

/** The chosen language, then the variants of the watch's own, then the rest by name. */
export function languageOptions(supported: readonly string[], watchTags: readonly string[], chosen: string | null): LanguageOption[] {
  const chosenTags = chosen === null ? [] : [canonicalTag(chosen)];
  const tags = (supported.length > 0 ? supported : [...watchTags, ...commonTags]).map(canonicalTag).filter((tag) => tag !== '');
  const languageOf = (tag: string): string | undefined => canonicalTag(tag).split('-')[0];
  const watchLanguages = new Set(watchTags.map(languageOf));
  const rankOf = (tag: string): number => chosenTags.includes(tag) ? 0 : watchLanguages.has(languageOf(tag)) ? 1 : 2;
  const byName = new Intl.Collator('en');
  return [...new Set([...chosenTags, ...tags])]
    .map((tag) => ({ option: optionOf(tag), rank: rankOf(tag) }))
    .sort((a, b) => a.rank - b.rank || byName.compare(a.option.title, b.option.title) || byName.compare(a.option.detail, b.option.detail))
    .map(({ option }) => option);
}
