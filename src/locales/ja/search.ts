import type { Translation } from '../translation.type';

export const search: Translation<'search'> = {
  field: 'タグや画像内の文字で検索',
  clearField: '検索欄を消去',
  firstUse: {
    title: '送りたい一枚がすぐ見つかる',
    message: 'タグや画像内の文字で探せます。\n日本語・英語・中国語に対応しています。',
  },
  recentlySent: '最近送ったミーム',
  recent: {
    title: '最近の検索',
    clear: '消去',
    clearLabel: '最近の検索を消去',
    remove: '削除',
    edit: '「{{query}}」を編集',
  },
  topTags: { title: 'よく使うタグ', seeAll: 'すべて表示' },
  suggestion: { tag: 'タグ：{{text}}、{{countLabel}}', text: '文字：{{text}}' },
  results: {
    overLimit: '{{limit, number}}+件のミーム',
    forQuery: '「{{query}}」に一致する{{countLabel}}',
  },
  noResults: {
    title: '「{{query}}」は見つかりません',
    message: 'キーワードを減らすか、別の表記をお試しください。',
    browseTags: 'すべてのタグを見る',
    closeMatches: 'もしかして',
  },
  tooLong: 'キーワードが長すぎます',
  stillReading_other: '{{count, number}}件のミームの文字を読み取り中です',
  rebuild: {
    title: '検索インデックスを再構築',
    idle: '検索で見つからないときにお試しください',
    running: '再構築中 {{doneCount, number}}/{{totalCount, number}}…検索はそのまま使えます',
    finished: 'インデックスは最新です',
  },
};
