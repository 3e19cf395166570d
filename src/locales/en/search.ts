export const search = {
  field: 'Search tags or words in a meme',
  clearField: 'Clear the search field',
  firstUse: {
    title: 'Find any meme in seconds',
    message: 'Type a tag, or any words in the picture, in English, Chinese or Japanese.',
  },
  recentlySent: 'Recently sent',
  recent: {
    title: 'Recent searches',
    clear: 'Clear',
    clearLabel: 'Clear recent searches',
    remove: 'Remove',
    edit: 'Edit “{{query}}”',
  },
  topTags: { title: 'Your tags', seeAll: 'See all' },
  suggestion: { tag: 'Tag: {{text}}, {{countLabel}}', text: 'Text: {{text}}' },
  results: {
    overLimit: '{{limit, number}}+ memes',
    forQuery: '{{countLabel}} for ‘{{query}}’',
  },
  noResults: {
    title: 'Nothing matches ‘{{query}}’',
    message: 'Try fewer words or another spelling.',
    browseTags: 'Browse all tags',
    closeMatches: 'Close matches',
  },
  tooLong: 'That’s too long to search',
  stillReading_one: 'Still reading the text in {{count, number}} meme',
  stillReading_other: 'Still reading the text in {{count, number}} memes',
  rebuild: {
    title: 'Rebuild text index',
    idle: 'Try this if search misses a meme',
    running: 'Rebuilding {{doneCount, number}}/{{totalCount, number}}… Search still works.',
    finished: 'The index is up to date',
  },
};
