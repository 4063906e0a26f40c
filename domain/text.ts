/** Character class body: whitespace, and the zero-width characters that come with pasted text. */
const PADDING = String.raw`\s\u0085\u00AD\u180E\u200B-\u200F\u202A-\u202E\u2060-\u2069`;
/** Character class body: invisible alone, but part of an emoji or a syllable when in context. */
const FILLERS = String.raw`\u034F\u061C\u115F\u1160\u3164\uFE00-\uFE0F\uFFA0`;

const VISIBLE_CHARACTER = new RegExp(`[^${PADDING}${FILLERS}]`);
const UNPADDED_TEXT = new RegExp(`[^${PADDING}](?:.*[^${PADDING}])?`, 's');
const LINE_BREAK_CHARACTER = String.raw`[\n\v\f\r\u0085\u2028\u2029]`;
const LINE_BREAKS = new RegExp(`\r\n|${LINE_BREAK_CHARACTER}`, 'g');
const LINE_BREAK_RUNS = new RegExp(`${LINE_BREAK_CHARACTER}+`, 'g');

export function isBlank(text: string): boolean {
  return !VISIBLE_CHARACTER.test(text);
}

/** Like `String.prototype.trim`, but also removes zero-width characters. */
export function trimText(text: string): string {
  return isBlank(text) ? '' : (UNPADDED_TEXT.exec(text)?.[0] ?? '');
}

export function hasLineBreak(text: string): boolean {
  return text.search(LINE_BREAKS) >= 0;
}

/** Replaces each line break, of any convention, with `replacement`. */
export function replaceLineBreaks(text: string, replacement: string): string {
  return text.replace(LINE_BREAKS, replacement);
}

/** Replaces each run of line breaks with one space. */
export function joinLines(text: string): string {
  return text.replace(LINE_BREAK_RUNS, ' ');
}

/** The stored form of single-line input. */
export function normalizeLine(text: string): string {
  return joinLines(trimText(text));
}

/** The stored form of multi-line input: trimmed, with LF line breaks. */
export function normalizeNote(text: string): string {
  return replaceLineBreaks(trimText(text), '\n');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
