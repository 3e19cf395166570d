import type { Translation } from '../translation.type';

export const common: Translation<'common'> = {
  appName: 'Quipbox',
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  delete: '削除',
  dismiss: 'シートを閉じる',
  done: '完了',
  loading: '読み込み中',
  loadFailed: '読み込めませんでした',
  retry: '再試行',
  share: '共有',
  stop: '中止',
  undo: '元に戻す',
  memeCount_other: '{{count, number}}件のミーム',
  tabs: { library: 'ライブラリ', browse: '見つける', search: '検索', settings: '設定' },
  time: {
    justNow: 'たった今',
    minutesAgo_other: '{{count}}分前',
    hoursAgo_other: '{{count}}時間前',
    daysAgo_other: '{{count}}日前',
  },
  app: {
    openFailed: 'ライブラリを開けません',
    crashed: '問題が発生しました',
    crashedMessage: 'ミームは失われていません。「再試行」をタップしてください。',
  },
};
