import { parseQueryWords } from './query-words';
import { buildCaptionSnippet, buildTextSnippet, findTagSnippet } from './snippet';

function formatSnippet({ text, ranges }) {
  return ranges.reduceRight(
    (marked, { start, end }) =>
      `${marked.slice(0, start)}[${marked.slice(start, end)}]${marked.slice(end)}`,
    text,
  );
}

describe('buildTextSnippet', () => {
  it.each([
    ['starts at the matched word', 'WHEN THE CAT HAS LEFT', 'ca', '[ca]t has left'],
    ['includes the start of a word that matches inside', 'happy monday', 'onda', 'm[onda]y'],
    ['prefers a match at the start of a word', 'because\ncats', 'ca', '[ca]ts'],
    ['ends with the line', 'monday\nagain', 'mon', '[mon]day'],
    ['highlights every word', 'the cat is ok', 'ok cat', '[cat] is [ok]'],
    ['follows a match across lines', 'お つ か\nれ', 'かれ', '[か れ]'],
    ['keeps the spelling of the meme', '谢谢老板', '謝謝', '[谢谢]老板'],
    ['starts at the match inside a long run', '今天不想上班了', '上班', '[上班]了'],
  ])('%s', (_, text, query, expected) => {
    expect(formatSnippet(buildTextSnippet(text, parseQueryWords(query)))).toBe(expected);
  });

  it('cuts a long line after a whole word', () => {
    const snippet = buildTextSnippet(`cat ${'sleeps '.repeat(20)}`, ['cat']);

    expect(snippet.text).toBe(`cat${' sleeps'.repeat(5)}`);
  });

  it('never cuts an emoji in half', () => {
    expect(buildTextSnippet(`a${'😂'.repeat(60)}`, ['a']).text).toBe(`a${'😂'.repeat(40)}`);
  });
});

describe('findTagSnippet', () => {
  it.each([
    ['Good Morning', 'morn', 'Good [Morn]ing'],
    ['spider-man', 'man', 'spider-[man]'],
    ['黑貓', '猫', '黑[貓]'],
    ['貓meme', 'me', '貓[me]me'],
  ])('highlights the tag %s for %s', (name, query, expected) => {
    expect(formatSnippet(findTagSnippet(['other', name], parseQueryWords(query)))).toBe(expected);
  });

  it('does not match inside a Latin word', () => {
    expect(findTagSnippet(['cats'], ['ats'])).toBeNull();
  });
});

describe('buildCaptionSnippet', () => {
  it('uses the first line of the text', () => {
    expect(buildCaptionSnippet({ ocrText: 'SO TRUE\nBESTIE', tags: ['a'] }).text).toBe('so true');
  });

  it('uses the first tag of a meme without text', () => {
    const snippet = buildCaptionSnippet({ ocrText: '', tags: ['cats', 'work'] });

    expect(snippet).toMatchObject({ type: 'tag', text: 'cats' });
  });
});
