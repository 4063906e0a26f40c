/** Joins `phrases` with middle dots. No-break spaces make a line wrap only between phrases. */
export function joinPhrases(phrases: readonly string[]): string {
  return phrases.map((phrase) => phrase.replaceAll(' ', '\u00A0')).join(' · ');
}
