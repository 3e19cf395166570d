import { createTestServices, saveMeme, saveMemes } from '@/test/support/test-services';

const LIBRARY = {
  taggedCats: { text: 'no thanks', tags: ['Cats'] },
  friday: { text: 'FRIDAY\nFINALLY', tags: ['office'] },
  catFood: { text: 'cat food' },
  catFine: { text: 'the cat is fine' },
  tired: { text: '今天好想睡覺' },
  spaced: { text: '太 好 笑' },
  simplified: { text: '对不起老师' },
  katakana: { text: 'ラーメンが食べたい' },
  apostrophe: { text: "IT'S FINE" },
  symbols: { text: '50% off ^_^' },
  blackDog: { text: '', tags: ['黑狗'] },
  twoWords: { text: '', tags: ['good night'] },
  punctuated: { text: '', tags: ['上班 / 下班'] },
  zhuyin: { text: '', tags: ['ㄏㄏ'] },
  dakuten: { text: 'マジでダメ' },
  emoji: { text: '', tags: ['🔥'] },
  operators: { text: 'THIS AND THAT OR NOT' },
};

async function createLibrary(library = LIBRARY) {
  const services = await createTestServices();
  const namesById = new Map();
  for (const [name, options] of Object.entries(library)) {
    namesById.set((await saveMeme(services, options)).id, name);
  }
  const getNames = response => response.items.map(item => namesById.get(item.id));
  return { ...services, services, getNames };
}

describe('matching', () => {
  it.each([
    ['friday finally', ['friday']],
    [' ＦＲＩＤＡＹ ', ['friday']],
    ['rida', ['friday']],
    ['office finally', ['friday']],
    ['cat', ['taggedCats', 'catFine', 'catFood']],
    ['cat is', ['catFine']],
    ['ffice', []],
    ['覺', ['tired']],
    ['好笑', ['spaced']],
    ['對不起', ['simplified']],
    ['らーめん', ['katakana']],
    ['it’s', ['apostrophe']],
    ['50%', ['symbols']],
    ['^_^', ['symbols']],
    ['狗', ['blackDog']],
    ['上班 / 下班', ['punctuated']],
    ['nig', ['twoWords']],
    ['だめ！', ['dakuten']],
    ['ため', []],
    ['🔥', ['emoji']],
    ['AND OR NOT', ['operators']],
    ['catfood', []],
  ])('finds the exact matches of %s in rank order', async (query, expectedNames) => {
    const { searchService, getNames } = await createLibrary();

    const ids = await searchService.listResultIds(query);

    expect(getNames({ items: ids.map(id => ({ id })) })).toEqual(expectedNames);
  });

  it('treats FTS and SQL syntax as text', async () => {
    const { searchService } = await createLibrary();
    const queries = [
      '"',
      '*',
      '(',
      'a:b',
      '^x',
      "'; --",
      '{tokens}',
      'NEAR(',
      '\\',
      '\0',
      '\ud83d',
    ];

    const responses = await Promise.all(queries.map(query => searchService.searchMemes(query)));

    expect(responses.flatMap(response => response.items)).toEqual([]);
  });

  it('finds a tag that is typed with a number sign', async () => {
    const { searchService, getNames } = await createLibrary();

    expect(getNames(await searchService.searchMemes('#office'))).toEqual(['friday']);
  });

  it('accepts a query of 100 distinct words', async () => {
    const words = Array.from({ length: 100 }, (_, index) => String.fromCharCode(0x5400 + index));
    const { searchService } = await createLibrary({ long: { text: words.join('') } });

    expect((await searchService.searchMemes(words.join(' '))).resultCount).toBe(1);
  });

  it('refuses a query of more than 200 code points', async () => {
    const { searchService } = await createTestServices();

    await expect(searchService.searchMemes('😂'.repeat(200))).resolves.toMatchObject({ items: [] });
    await expect(searchService.searchMemes('😂'.repeat(201))).rejects.toMatchObject({
      code: 'queryTooLong',
    });
  });
});

describe('results', () => {
  it('says why each meme matched', async () => {
    const { searchService } = await createLibrary();

    const { items } = await searchService.searchMemes('cat');

    expect(items.map(item => item.snippet)).toEqual([
      { type: 'tag', text: 'Cats', ranges: [{ start: 0, end: 3 }] },
      { type: 'text', text: 'cat is fine', ranges: [{ start: 0, end: 3 }] },
      { type: 'text', text: 'cat food', ranges: [{ start: 0, end: 3 }] },
    ]);
  });

  it.each([29, 30, 31])('pages from %i tag matches into the text matches', async tagCount => {
    const services = await createTestServices();
    const tagged = await saveMemes(services, tagCount, { tags: ['cats'] });
    const captioned = await saveMemes(services, 5, { text: 'a cat' });

    const firstPage = await services.searchService.searchMemes('cat');
    const secondPage = await services.searchService.getNextPage(firstPage.nextCursor);

    expect([...firstPage.items, ...secondPage.items].map(item => item.id)).toEqual(
      [...tagged.reverse(), ...captioned.reverse()].map(meme => meme.id),
    );
    expect(firstPage.resultCount).toBe(tagCount + 5);
    expect(secondPage.nextCursor).toBeNull();
  });
});

describe('suggestions', () => {
  it('lists two tags and then a text snippet', async () => {
    const { searchService } = await createLibrary({
      first: { tags: ['cats', 'caffeine', 'cars'] },
      second: { tags: ['cats', 'cars'] },
      third: { tags: ['cats'] },
      captioned: { text: 'CAT HAS LEFT' },
    });

    const { suggestions } = await searchService.searchMemes('ca');

    expect(suggestions).toMatchObject([
      { type: 'tag', text: 'cats', memeCount: 3 },
      { type: 'tag', text: 'cars', memeCount: 2 },
      { type: 'text', text: 'cat has left', ranges: [{ start: 0, end: 2 }] },
    ]);
  });

  it('offers a snippet when tag matches fill the first page', async () => {
    const { services } = await createLibrary({ captioned: { text: 'cat nap' } });
    await saveMemes(services, 31, { tags: ['cats'] });

    const { suggestions } = await services.searchService.searchMemes('cat');

    expect(suggestions.map(suggestion => suggestion.text)).toEqual(['cats', 'cat nap']);
  });

  it('lists a repeated snippet once', async () => {
    const { searchService } = await createLibrary({ a: { text: 'OK BYE' }, b: { text: 'ok bye' } });

    expect((await searchService.searchMemes('ok')).suggestions).toHaveLength(1);
  });
});

describe('composition', () => {
  it.each([
    ['今ㄊㄧ', '今', ['tired']],
    ['らーm', 'らー', ['katakana']],
    ['ㄐㄧㄣ', '', []],
  ])('keeps the results of the committed part of %s', async (query, matchedQuery, names) => {
    const { searchService, getNames } = await createLibrary();

    const response = await searchService.searchMemes(query, { isTyping: true });

    expect(response).toMatchObject({ matchType: 'partial', matchedQuery });
    expect(getNames(response)).toEqual(names);
  });

  it('still finds a tag that is written in Zhuyin', async () => {
    const { searchService, getNames } = await createLibrary();

    const response = await searchService.searchMemes('ㄏㄏ', { isTyping: true });

    expect(getNames(response)).toEqual(['zhuyin']);
  });

  it('searches the whole of a submitted query', async () => {
    const { searchService } = await createLibrary();

    const response = await searchService.searchMemes('今ㄊㄧ', { isTyping: false });

    expect(response).toMatchObject({ matchType: 'exact', items: [] });
  });
});

describe('close matches', () => {
  it.each([
    ['fridya', 'friday'],
    ['frday', 'friday'],
    ['fridday', 'friday'],
    ['FRYDAY', 'friday'],
    ['ofice', 'office'],
    ['office fridya', 'office friday'],
  ])('offers a correction of %s with its memes', async (query, correction) => {
    const { searchService, getNames } = await createLibrary();

    const response = await searchService.searchMemes(query);

    expect(response).toMatchObject({ matchType: 'close', closeMatches: [correction] });
    expect(getNames(response)).toEqual(['friday']);
  });

  it.each([
    ['two typos', 'frydya'],
    ['a correction without results', 'cat fridya'],
  ])('offers nothing for %s', async (_, query) => {
    const { searchService } = await createLibrary();

    expect(await searchService.searchMemes(query)).toMatchObject({ items: [], closeMatches: [] });
  });

  it('offers the more frequent word first', async () => {
    const { searchService } = await createLibrary({
      a: { text: 'cool' },
      b: { text: 'pool' },
      c: { text: 'pool' },
    });

    expect((await searchService.searchMemes('xool')).closeMatches).toEqual(['pool', 'cool']);
  });

  it('forgets the words of a soft-deleted meme', async () => {
    const services = await createTestServices();
    const meme = await saveMeme(services, { text: 'friday' });

    await services.memeService.softDeleteMemes([meme.id]);

    expect(await services.database.queryRows('SELECT * FROM searchWords')).toEqual([]);
  });
});
