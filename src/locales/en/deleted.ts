export const deleted = {
  title: 'Recently deleted',
  emptyTitle: 'Nothing deleted',
  explanation: 'Memes you remove stay here for {{dayCount}} days, then are erased for good.',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  restore: 'Restore',
  restoreAll: 'Restore all',
  erase: 'Erase now',
  eraseAll: 'Erase all',
  eraseTitle_one: 'Erase this meme for good?',
  eraseTitle_other: 'Erase {{count, number}} memes for good?',
  eraseMessage: 'This applies to all your synced devices and can’t be undone.',
};
