export const inbox = {
  imported_one: 'Added {{count, number}} shared meme',
  imported_other: 'Added {{count, number}} shared memes',
  failed_one: '{{count, number}} shared image wasn’t added.',
  failed_other: '{{count, number}} shared images weren’t added.',
};
