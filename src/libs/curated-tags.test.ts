import { groupItemsByTag, listRelatedItems } from './curated-tags';

function buildItem(id, en) {
  return { id, imageUrl: '', addedAt: 0, tags: { en, 'zh-Hant': [], ja: [] } };
}

const ITEMS = [
  buildItem('a', ['cats', 'work']),
  buildItem('b', ['Work']),
  buildItem('c', ['work']),
  buildItem('d', ['cats']),
  buildItem('e', ['dogs']),
];

it('groups the spellings of one tag, and lists the most used tag first', () => {
  const tags = groupItemsByTag(ITEMS, 'en');

  expect(tags.map(tag => [tag.name, tag.items.length])).toEqual([
    ['work', 3],
    ['cats', 2],
    ['dogs', 1],
  ]);
});

it('ranks a related item by the rarity of the shared tag', () => {
  expect(listRelatedItems(ITEMS[0], ITEMS, 'en').map(item => item.id)).toEqual(['d', 'b', 'c']);
});
