export const settings = {
  sections: { library: 'Library', languageAndText: 'Language and text', about: 'About' },
  storageUsed: 'Storage used',
  language: {
    title: 'Language',
    system: 'System',
    footnote: 'This changes the interface only. Search always works in all three languages.',
  },
  recognitionLanguages: { title: 'Recognition languages', value: 'English, Chinese, Japanese' },
  about: {
    title: 'About Quipbox',
    summary: 'Privacy and credits',
    version: 'Version {{version}}',
    terms: 'Terms of use',
    privacyPolicy: 'Privacy policy',
    privacyTitle: 'Your privacy',
    privacy: {
      trackingTitle: 'No account, ads or tracking',
      trackingMessage: 'The developer collects no data about you.',
      storageTitle: 'Your memes stay yours',
      storageMessage:
        'They’re kept on this iPhone and in your private iCloud storage. Their text is read on the device.',
      networkTitle: 'Online for three things only',
      networkMessage: 'The Browse collection, your subscription status and cloud sync.',
    },
    creditsTitle: 'Credits',
    creditUses: {
      typeface: 'App typeface',
      artwork: 'Meme artwork',
      captions: 'Meme captions',
      icons: 'Icons',
      variants: 'Chinese and Japanese character variants',
    },
  },
};
