import { createTestServices, saveMeme, saveMemes } from '@/test/support/test-services';

const getNames = tags => tags.map(tag => tag.name);

describe('searchTags', () => {
  it('ranks an equal name, then a prefix, then a later word, and each by use', async () => {
    const services = await createTestServices();
    await saveMemes(services, 3, { tags: ['black cat'] });
    await saveMemes(services, 2, { tags: ['cats'] });
    await saveMeme(services, { tags: ['cat', 'catch up', 'scatter'] });

    const tags = await services.searchService.searchTags('CAT', 10);

    expect(getNames(tags)).toEqual(['cat', 'cats', 'catch up', 'black cat']);
  });

  it('requires every word and highlights each', async () => {
    const services = await createTestServices();
    await saveMeme(services, { tags: ['Good Morning', 'good night'] });

    expect(await services.searchService.searchTags('mor go', 10)).toMatchObject([
      {
        name: 'Good Morning',
        memeCount: 1,
        ranges: [
          { start: 0, end: 2 },
          { start: 5, end: 8 },
        ],
      },
    ]);
  });

  it('finds both variants of a Han character', async () => {
    const services = await createTestServices();
    await saveMeme(services, { tags: ['黑貓', '猫'] });

    expect(getNames(await services.searchService.searchTags('貓', 10))).toEqual(['猫', '黑貓']);
  });

  it('omits a tag without a live meme', async () => {
    const services = await createTestServices();
    const meme = await saveMeme(services, { tags: ['cats'] });
    await services.memeService.softDeleteMemes([meme.id]);

    expect(await services.searchService.searchTags('cat', 10)).toEqual([]);
  });

  it('finds a renamed tag by its new name only', async () => {
    const services = await createTestServices();
    await saveMeme(services, { tags: ['cats'] });
    await services.tagService.renameTag(await services.tagService.findTagByName('cats'), 'kittens');

    expect(await services.searchService.searchTags('cat', 10)).toEqual([]);
    expect(getNames(await services.searchService.searchTags('kit', 10))).toEqual(['kittens']);
  });
});

describe('findTagsInText', () => {
  it.each([
    ['whole Latin words', 'MY CAT, ON MONDAY', ['cat', 'monday']],
    ['no part of a Latin word', 'concatenate mondays', []],
    ['two words across lines', 'GOOD\nMORNING!', ['good morning']],
    ['CJK substrings in any variant', '我的猫monday很可愛', ['monday', '貓']],
    ['nothing in an empty text', '', []],
  ])('finds %s', async (_, text, expectedNames) => {
    const services = await createTestServices();
    await saveMeme(services, { tags: ['cat', 'monday', 'good morning', '貓'] });

    expect(getNames(await services.searchService.findTagsInText(text, 10))).toEqual(expectedNames);
  });
});
