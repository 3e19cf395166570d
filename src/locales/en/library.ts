export const library = {
  select: 'Select',
  filters: { label: 'Filters', all: 'All', mostSent: 'Most sent', untagged: 'Untagged' },
  empty: {
    title: 'No memes yet',
    message: 'Keep your memes out of your camera roll and find them by tag or by their words.',
    hint: 'Or tap Share in any app and choose Quipbox.',
  },
  emptyFilter: {
    mostSentTitle: 'Nothing sent yet',
    mostSentMessage: 'The memes you share or copy most will be waiting here.',
    untaggedTitle: 'Everything is tagged',
    untaggedMessage: 'New memes without a tag will show up here.',
    showAll: 'Show all memes',
  },
  tile: {
    unnamed: 'Meme',
    animated: 'GIF',
    unavailable: 'Image unavailable',
    share: 'Share {{name}}',
    shareCount_one: 'Sent once',
    shareCount_other: 'Sent {{count, number}}×',
  },
  selection: {
    prompt: 'Select memes',
    count: '{{count, number}} selected',
    selectAll: 'Select all',
    deselectAll: 'Deselect all',
    tag: 'Tag',
    deleteTitle_one: 'Delete this meme?',
    deleteTitle_other: 'Delete {{count, number}} memes?',
    deleteMessage:
      'Anything you delete stays in Recently deleted, in Settings, for {{dayCount}} days.',
  },
};
