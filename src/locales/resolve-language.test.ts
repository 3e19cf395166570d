import { resolveLanguage } from './resolve-language';

it.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh_MO'], 'zh-Hant'],
  [['zh-Hant-US'], 'zh-Hant'],
  [['ja-JP', 'en-US'], 'ja'],
  [['en-TW', 'zh-Hant-TW'], 'en'],
  [['fr-FR', 'ja-JP'], 'ja'],
  [['zh-Hans-CN'], 'en'],
  [[], 'en'],
])('resolves the system languages %j to %s', (languageTags, expected) => {
  expect(resolveLanguage('system', languageTags)).toBe(expected);
});

it('ignores the system languages when the user has chosen one', () => {
  expect(resolveLanguage('ja', ['zh-TW'])).toBe('ja');
});
