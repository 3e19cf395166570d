import fc from 'fast-check';

import { normalizeText } from './normalize-text';
import { findSourceRanges } from './offset-map';

function findSourceText(text, word) {
  const ranges = findSourceRanges(text, normalizedText => {
    const start = normalizedText.indexOf(word);
    return [{ start, end: start + word.length }];
  });
  return text.slice(ranges[0].start, ranges[0].end);
}

describe('findSourceRanges', () => {
  it.each([
    ["“I DON'T care”", 'dont', "DON'T"],
    ["it's Tom's cat", 'cat', 'cat'],
    ['ﾎﾝﾄ ﾊﾞｶ!', 'ばか', 'ﾊﾞｶ'],
    ['お つ か\nれ さ ま', 'かれ', 'か\nれ'],
    ['cafe\u0301 time', 'cafe', 'cafe\u0301'],
    ['wait… ﬁne', 'ine', 'ﬁne'],
    ['😂😂 lol', 'lol', 'lol'],
  ])('maps a match in %j back to the source', (text, word, expected) => {
    expect(findSourceText(text, word)).toBe(expected);
  });

  it('merges overlapping ranges and sorts them', () => {
    const ranges = findSourceRanges('abcdefgh', () => [
      { start: 6, end: 7 },
      { start: 0, end: 3 },
      { start: 2, end: 4 },
    ]);

    expect(ranges).toEqual([
      { start: 0, end: 4 },
      { start: 6, end: 7 },
    ]);
  });

  it('returns a range whose source text normalises to the matched character', () => {
    const unit = fc.constantFrom(..."aÉ \n'“、。ネ貓ﬁ…😂㍿Ａ\u200b", 'ﾊﾞ', 'e\u0301', '❤️');
    const property = fc.property(fc.string({ unit }), text => {
      for (const match of normalizeText(text).matchAll(/\S/gu)) {
        const range = { start: match.index, end: match.index + match[0].length };
        const [{ start, end }] = findSourceRanges(text, () => [range]);
        expect(normalizeText(text.slice(start, end))).toContain(match[0]);
      }
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
