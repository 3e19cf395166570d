export const sync = {
  title: 'Cloud sync',
  syncNow: 'Sync now',
  lastSynced: 'Last synced',
  never: 'Never',
  footnote:
    'Memes, tags and text sync through your own private cloud storage. The makers of Quipbox can’t see them.',
  off: {
    title: 'Sync is off',
    message: 'Your memes stay on this iPhone. Turn sync on to have them on all your devices.',
    summary: 'Off',
    turnOn: 'Turn on sync',
  },
  waiting: {
    title: 'Not synced yet',
    message: 'Your library syncs by itself while Quipbox is open.',
  },
  upToDate: {
    title: 'Up to date',
    message: 'Your library is safe in your cloud storage.',
    summary: 'Last synced {{time}}',
  },
  partial: {
    title: 'Partly synced',
    summary_one: '{{count, number}} meme couldn’t sync',
    summary_other: '{{count, number}} memes couldn’t sync',
  },
  syncing: {
    title: 'Syncing…',
    checking: 'Checking for changes…',
    uploading: 'Uploading {{completedCount, number}}/{{totalCount, number}}…',
    downloading_one: '{{count, number}} change received…',
    downloading_other: '{{count, number}} changes received…',
  },
  signedOut: {
    title: 'Not signed in',
    hint: 'Sign in to iCloud in the Settings app. Until then, everything works on this iPhone.',
  },
  failed: { title: 'Can’t sync right now' },
  paused: {
    summary: 'Paused. Tap to choose what to do.',
    confirm: 'Upload my library',
    decline: 'Turn off sync',
    accountChanged: {
      title: 'Sync with this account?',
      message:
        'This iPhone is signed in to a different cloud account. Syncing uploads your memes to it and adds any that it already has. Nothing has been uploaded yet.',
    },
    dataDeleted: {
      title: 'Upload your library again?',
    },
  },
  skipped: {
    title: 'Not synced',
    footnote: 'They’re left just as they are, and the rest of your library keeps syncing.',
    newerFormat: { title: 'From a newer Quipbox', hint: 'Update the app to get them' },
    invalid: { title: 'Damaged in the cloud', hint: 'Their details can’t be read' },
    fileUnavailable: { title: 'Image not available', hint: 'Missing or damaged in the cloud' },
    localFileUnavailable: { title: 'Can’t be uploaded', hint: 'Missing or damaged on this iPhone' },
  },
};
