import fc from 'fast-check';

import { cleanTagName, getTagNameKey, parseTagName, splitTagInput } from './tag-name';

it.each([
  ['cats, dogs', ['cats', 'dogs']],
  ['貓，狗、ねこ', ['貓', '狗', 'ねこ']],
  ['#cats #dogs', ['cats', 'dogs']],
  ['＃猫', ['猫']],
  ['cats\r\ndogs\n', ['cats', 'dogs']],
  ['  good \u3000 morning ', ['good morning']],
  ['\uFEFFcats\u200B', ['cats']],
  ['c#, f# major', ['c#', 'f# major']],
  ['#️⃣', ['#️⃣']],
  ['👩‍💻', ['👩‍💻']],
  [' , # ,', []],
])('splits %j into %j', (input, expected) => {
  expect(splitTagInput(input)).toEqual(expected);
});

it.each([
  ['Cats', 'cats'],
  ['ＣＡＴＳ', 'cats'],
  ['ﾈｺ', 'ネコ'],
  ['cafe\u0301', 'café'],
])('gives %s and %s the same key', (left, right) => {
  expect(getTagNameKey(left)).toBe(getTagNameKey(right));
});

it('gives 貓 and 猫 different keys', () => {
  expect(getTagNameKey('貓')).not.toBe(getTagNameKey('猫'));
});

it('accepts 32 code points that are 64 UTF-16 units', () => {
  expect(parseTagName('😂'.repeat(32))).toBe('😂'.repeat(32));
});

it.each([
  ['tagTooLong', 'a'.repeat(33)],
  ['tagEmpty', ' # '],
])('throws %s for %j', (code, input) => {
  expect(() => parseTagName(input)).toThrow(expect.objectContaining({ code }));
});

it('removes NUL and lone surrogates', () => {
  expect(parseTagName('a\0b\uD83Dc')).toBe('abc');
});

it('leaves a cleaned name unchanged when it is cleaned again', () => {
  const unit = fc.constantFrom(...'#＃ a1\u3000\u200B\uFE0F\u20E3\u0301\0\t\n');
  const property = fc.property(fc.string({ unit }), input => {
    expect(cleanTagName(cleanTagName(input))).toBe(cleanTagName(input));
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
