import type { Translation } from '../translation.type';

export const library: Translation<'library'> = {
  select: '選択',
  filters: { label: '絞り込み', all: 'すべて', mostSent: 'よく送る', untagged: 'タグなし' },
  empty: {
    title: 'まだミームがありません',
    message: 'カメラロールとは別に保存して、タグや画像の中の文字ですぐに探せます。',
    hint: 'ほかのアプリの「共有」からも保存できます。',
  },
  emptyFilter: {
    mostSentTitle: 'まだ何も送っていません',
    mostSentMessage: 'よく共有・コピーするミームがここに並びます。',
    untaggedTitle: 'すべてタグ付け済みです',
    untaggedMessage: 'タグのないミームがここに表示されます。',
    showAll: 'すべてのミームを表示',
  },
  tile: {
    unnamed: 'ミーム',
    animated: 'GIF',
    unavailable: '表示できません',
    share: '「{{name}}」を共有',
    shareCount_other: '{{count, number}}回送信',
  },
  selection: {
    prompt: '項目を選択',
    count: '{{count, number}}件選択',
    selectAll: 'すべて選択',
    deselectAll: '選択解除',
    tag: 'タグ付け',
    deleteTitle_other: '{{count, number}}件のミームを削除しますか？',
    deleteMessage: '削除したミームは、設定の「最近削除した項目」に{{dayCount}}日間残ります。',
  },
};
