import { generateImage } from '@/test/support/images';
import { createTestServices, getMeme, saveMeme, saveMemes } from '@/test/support/test-services';

const TWENTY_TAGS = Array.from({ length: 20 }, (_, index) => `tag ${index}`);

async function listTagCounts(services) {
  const tags = await services.tagService.listTags();
  return Object.fromEntries(tags.map(tag => [tag.name, tag.memeCount]));
}

describe('adding', () => {
  it('reuses a tag that differs only in case', async () => {
    const services = await createTestServices();
    await saveMeme(services, { tags: ['cats'] });
    const meme = await saveMeme(services);

    await services.tagService.addTags([meme.id], ['Cats']);

    expect(await listTagCounts(services)).toEqual({ cats: 2 });
  });

  it('takes the new spelling of a tag that no meme has any more', async () => {
    const services = await createTestServices();
    const meme = await saveMeme(services, { tags: ['cats'] });
    await services.tagService.removeTag([meme.id], 'cats');

    await services.tagService.addTags([meme.id], ['Cats']);

    expect(await listTagCounts(services)).toEqual({ Cats: 1 });
  });

  it('keeps the order of addition', async () => {
    const services = await createTestServices();
    const meme = await saveMeme(services);

    await services.tagService.addTags([meme.id], ['zebra', 'ant', 'mole']);

    expect((await getMeme(services, meme.id)).tags).toEqual(['zebra', 'ant', 'mole']);
  });

  it.each(["'); DROP TABLE tags;--", '"a" OR *', '../100%_', '007', '[1]', 'null'])(
    'stores %s as text',
    async name => {
      const services = await createTestServices();
      const meme = await saveMeme(services);

      await services.tagService.addTags([meme.id], [name]);

      expect((await getMeme(services, meme.id)).tags).toEqual([name]);
    },
  );

  it('adds none of the names when one is too long', async () => {
    const services = await createTestServices();
    const meme = await saveMeme(services);

    const adding = services.tagService.addTags([meme.id], ['cats', 'x'.repeat(33)]);

    await expect(adding).rejects.toMatchObject({ code: 'tagTooLong' });
    expect(await listTagCounts(services)).toEqual({});
  });

  it('refuses a 21st tag and still tags the other memes', async () => {
    const services = await createTestServices();
    const fullMeme = await saveMeme(services, { tags: TWENTY_TAGS });
    const otherMeme = await saveMeme(services);

    const result = await services.tagService.addTags([fullMeme.id, otherMeme.id], ['cats']);

    expect(result).toEqual({ refusedCount: 1 });
    expect(await listTagCounts(services)).toMatchObject({ cats: 1 });
  });
});

describe('listing', () => {
  it('counts how many of the selected memes have each tag', async () => {
    const services = await createTestServices();
    const first = await saveMeme(services, { tags: ['cats', 'work'] });
    const [second] = await saveMemes(services, 2, { tags: ['cats'] });

    const tags = await services.tagService.listSelectionTags([first.id, second.id]);

    expect(tags).toMatchObject([
      { name: 'cats', selectedCount: 2 },
      { name: 'work', selectedCount: 1 },
    ]);
  });

  it('omits a tag whose only meme is soft-deleted', async () => {
    const services = await createTestServices();
    const meme = await saveMeme(services, { tags: ['cats'] });

    await services.memeService.softDeleteMemes([meme.id]);

    expect(await listTagCounts(services)).toEqual({});
  });

  it('omits curated tags of other languages from the top tags', async () => {
    const services = await createTestServices();
    const { platform, saveService, tagService } = services;
    await saveMeme(services, { tags: ['おつかれ'] });
    await saveService.saveImage({
      ...platform.createPickedFile(await generateImage()),
      source: 'curated',
      tags: [
        { name: 'cat', curatedLanguages: ['en'] },
        { name: '猫', curatedLanguages: ['ja'] },
      ],
    });

    const tags = await tagService.listTopTags('en', 10);

    expect(tags.map(tag => tag.name)).toEqual(['cat', 'おつかれ']);
  });
});

describe('renaming', () => {
  async function renameTag(services, name, newName) {
    await services.tagService.renameTag(await services.tagService.findTagByName(name), newName);
  }

  it('changes only the case of a name', async () => {
    const services = await createTestServices();
    await saveMemes(services, 2, { tags: ['nasa'] });

    await renameTag(services, 'nasa', 'NASA');

    expect(await listTagCounts(services)).toEqual({ NASA: 2 });
  });

  it('merges into an existing tag and counts a meme with both once', async () => {
    const services = await createTestServices();
    await saveMeme(services, { tags: ['kitty', 'cats'] });
    await saveMeme(services, { tags: ['kitty'] });

    await renameTag(services, 'kitty', 'CATS');

    expect(await listTagCounts(services)).toEqual({ cats: 2 });
  });

  it('renames the tag on a soft-deleted meme too', async () => {
    const services = await createTestServices();
    const [meme] = await saveMemes(services, 2, { tags: ['kitty'] });
    await services.memeService.softDeleteMemes([meme.id]);

    await renameTag(services, 'kitty', 'cats');

    expect((await getMeme(services, meme.id)).tags).toEqual(['cats']);
  });
});

describe('deleting', () => {
  it('removes the tag from every meme', async () => {
    const services = await createTestServices();
    await saveMemes(services, 2, { tags: ['cats', 'work'] });

    await services.tagService.deleteTag(await services.tagService.findTagByName('cats'));

    expect(await listTagCounts(services)).toEqual({ work: 2 });
  });

  it('restores the tag to exactly the memes that had it', async () => {
    const services = await createTestServices();
    const { tagService } = services;
    const [formerlyTaggedMeme] = await saveMemes(services, 3, { tags: ['cats'] });
    await tagService.removeTag([formerlyTaggedMeme.id], 'cats');
    const deletion = await tagService.deleteTag(await tagService.findTagByName('cats'));

    await tagService.restoreTag(deletion);

    expect(await listTagCounts(services)).toEqual({ cats: 2 });
  });
});
