import type { Translation } from '../translation.type';

export const tags: Translation<'tags'> = {
  title: 'タグ',
  filter: 'タグを絞り込む',
  noMatch: '「{{query}}」に一致するタグはありません',
  deleted: 'タグ「{{name}}」を削除しました',
  empty: {
    title: 'タグはまだありません',
    message:
      'ミームを開いて「タグを追加」をタップするか、ライブラリで複数選んでまとめて付けましょう。',
  },
  edit: {
    open: '「{{name}}」を編集',
    title: 'タグの設定',
    name: 'タグ名',
    hint_other: '{{count, number}}件のミームで使用中。ほかのタグと同じ名前にすると統合できます。',
    rename: '名前を変更',
    delete: 'タグを削除',
    mergeTitle: '「{{target}}」に統合しますか？',
    mergeMessage:
      '「{{name}}」の付いたミームはすべて「{{target}}」に変わります。この操作は取り消せません。',
    merge: '統合',
  },
  editor: {
    title: 'タグを編集',
    titleMany_other: '{{count, number}}件にタグを付ける',
    field: 'タグを入力',
    hint: '改行キーで追加',
    counter: '{{usedCount, number}} / {{totalCount, number}}',
    add: '「{{name}}」を追加',
    addMany_other: '{{count, number}}個のタグを追加',
    remove: '「{{name}}」を外す',
    next: '次へ',
    partialTitle: '一部のミームのみ（タップですべてに追加）',
    someRefused_other: '{{count, number}}件はタグが{{limit}}個を超えるため追加しませんでした。',
    firstUse: '気分や話題、友だちの名前などがおすすめです。「、」で区切るとまとめて追加できます。',
  },
};
