import type { Translation } from '../translation.type';

export const backup: Translation<'backup'> = {
  title: 'バックアップ',
  export: 'ライブラリを書き出す',
  exportHint: '画像・タグ・文字を1つのZIPに',
  exportProgress: 'バックアップを準備中… {{percent}}%',
  exported_other: '{{count, number}}件のミームを書き出しました',
  exportIncomplete_other: '画像が見つからない{{count, number}}件を除いて書き出しました',
  import: 'バックアップを読み込む',
  importHint: '今のミームはそのままで追加します',
  filesHint: '画像や、画像をまとめたZIPに対応',
};
