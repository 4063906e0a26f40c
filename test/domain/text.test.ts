import { isBlank, trimText } from '@/domain/text';

describe('isBlank', () => {
  it.each([
    ['no text', ''],
    ['ASCII whitespace', ' \t\r\n'],
    ['Unicode spaces', '\u00A0\u2003\u3000'],
    ['zero-width spaces and joiners', '\u200B\u200C\u200D\u2060\uFEFF'],
    ['direction marks', '\u200E\u202B\u2066\u061C'],
    ['a variation selector left by a deleted emoji', '\uFE0F'],
    ['a Hangul filler', '\u3164'],
  ])('is true for %s', (_description, text) => {
    expect(isBlank(text)).toBe(true);
  });

  it.each(['0', '-', '済', '✅', '\u200Ba'])('is false for %j', (text) => {
    expect(isBlank(text)).toBe(false);
  });
});

describe('trimText', () => {
  it.each([
    ['removes outer whitespace and zero-width characters', '\u200B a \n\uFEFF', 'a'],
    ['keeps inner whitespace', ' a \n  b ', 'a \n  b'],
    ['keeps the variation selector of a final emoji', 'ok ✔\uFE0F ', 'ok ✔\uFE0F'],
    ['keeps the joiner inside an emoji', '👩\u200D💻', '👩\u200D💻'],
    ['empties blank text', ' \uFE0F ', ''],
  ])('%s', (_behavior, text, expected) => {
    expect(trimText(text)).toBe(expected);
  });
});
