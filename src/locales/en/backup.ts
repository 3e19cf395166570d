export const backup = {
  title: 'Backup',
  export: 'Export library',
  exportHint: 'One ZIP with your images, tags and text',
  exportProgress: 'Preparing your backup… {{percent}}%',
  exported_one: 'Exported {{count, number}} meme',
  exported_other: 'Exported {{count, number}} memes',
  exportIncomplete_one: 'Exported, without {{count, number}} meme whose image is missing',
  exportIncomplete_other: 'Exported, without {{count, number}} memes whose images are missing',
  import: 'Import backup',
  importHint: 'Adds to your library and replaces nothing',
  filesHint: 'Images, or a ZIP with thousands of them',
};
