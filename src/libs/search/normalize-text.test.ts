import { normalizeText } from './normalize-text';

describe('normalizeText', () => {
  it.each([
    ['case', 'MONDAY', 'monday'],
    ['width', 'ＭＯＮＤＡＹ', 'monday'],
    ['accents', 'Café', 'cafe'],
    ['a combining accent', 'Cafe\u0301', 'cafe'],
    ['the dot of a Turkish capital I', 'İyi', 'iyi'],
    ['a final sigma', 'ΟΔΟΣ', 'οδοσ'],
    ['apostrophes', "don't don’t don´t don＇t", 'dont dont dont dont'],
    ['quotation marks', '“hi” 「ねこ」', 'hi ねこ'],
    ['a variation selector', '❤️', '❤'],
    ['a zero-width space', 'mon\u200bday', 'monday'],
    ['katakana', 'ネコ', 'ねこ'],
    ['half-width dakuten', 'ﾊﾞｶ', 'ばか'],
    ['a wave dash', 'ね〜', 'ね~'],
    ['whitespace between CJK characters', 'お つ か\nれ', 'おつかれ'],
    ['punctuation between CJK characters', 'ほんと、ばか', 'ほんとばか'],
    ['a control character', 'a\0b', 'a b'],
    ['an unpaired surrogate', 'a\ud83db', 'ab'],
  ])('folds %s', (_, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it.each([
    ['謝謝', '谢谢'],
    ['貓', '猫'],
    ['發', '発'],
    ['裡', '裏'],
    ['妳', '你'],
  ])('gives %s and %s one form', (left, right) => {
    expect(normalizeText(left)).toBe(normalizeText(right));
  });

  it.each(['ばか', 'ぱん', 'らーめん', '100% -_-', 'ok 好', '😂'])('keeps %s', text => {
    expect(normalizeText(text)).toBe(text);
  });
});
