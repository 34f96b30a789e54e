/** One spelling for a language tag: `de_DE`, `de-de` and `de-DE-u-mu-celsius` all give `de-DE`. */
export function canonicalTag(tag: string): string {
  const [language = '', ...parts] = tag.trim().toLowerCase().replace(/[-_][a-z][-_].*$/, '').split(/[-_#]+/);
  const scripts = parts.filter((part) => /^[a-z]{4}$/.test(part)).map((part) => part.charAt(0).toUpperCase() + part.slice(1));
  const regions = parts.filter((part) => /^([a-z]{2}|\d{3})$/.test(part)).map((part) => part.toUpperCase());
  const variants = parts.filter((part) => part.length > 4);
  return [language, ...scripts, ...regions, ...variants].join('-');
}

export function regionCodeOf(tag: string): string | undefined {
  return /-([A-Z]{2}|\d{3})(-|$)/.exec(canonicalTag(tag))?.[1];
}

/** False only when the service has given a list and `tag` is not on it. */
export function mayBeSupported(tag: string, supported: readonly string[]): boolean {
  const wanted = canonicalTag(tag);
  return supported.length === 0 || supported.some((other) => canonicalTag(other) === wanted);
}
