import type { Translation } from '../translation.type';

export const settings: Translation<'settings'> = {
  sections: { library: 'ライブラリ', languageAndText: '言語とテキスト', about: '情報' },
  storageUsed: '使用容量',
  language: {
    title: '言語',
    system: '端末の設定',
    footnote: '変わるのは表示言語だけです。検索はいつでも3つの言語に対応しています。',
  },
  recognitionLanguages: { title: '文字認識の言語', value: '英語、中国語、日本語' },
  about: {
    title: 'Quipboxについて',
    summary: 'プライバシーとクレジット',
    version: 'バージョン {{version}}',
    terms: '利用規約',
    privacyPolicy: 'プライバシーポリシー',
    privacyTitle: 'プライバシー',
    privacy: {
      trackingTitle: '登録も広告も追跡もなし',
      trackingMessage: '開発者はデータを一切収集しません。',
      storageTitle: 'ミームはあなただけのもの',
      storageMessage:
        '保存先はこのiPhoneとあなた専用のiCloudだけ。文字の読み取りも端末内で行います。',
      networkTitle: '通信するのは3つの用途だけ',
      networkMessage: '「見つける」のコレクション、サブスクリプションの確認、クラウド同期です。',
    },
    creditsTitle: 'クレジット',
    creditUses: {
      typeface: 'アプリの書体',
      artwork: 'ミームのイラスト',
      captions: 'ミームの書体',
      icons: 'アイコン',
      variants: '漢字の異体字データ',
    },
  },
};
