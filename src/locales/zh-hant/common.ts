import type { Translation } from '../translation.type';

export const common: Translation<'common'> = {
  appName: 'Quipbox',
  back: '返回',
  cancel: '取消',
  close: '關閉',
  delete: '刪除',
  dismiss: '收合',
  done: '完成',
  loading: '載入中',
  loadFailed: '無法載入',
  retry: '重試',
  share: '分享',
  stop: '停止',
  undo: '復原',
  memeCount_other: '{{count, number}} 張梗圖',
  tabs: { library: '圖庫', browse: '探索', search: '搜尋', settings: '設定' },
  time: {
    justNow: '剛剛',
    minutesAgo_other: '{{count}} 分鐘前',
    hoursAgo_other: '{{count}} 小時前',
    daysAgo_other: '{{count}} 天前',
  },
  app: {
    openFailed: '無法開啟圖庫',
    crashed: '發生錯誤',
    crashedMessage: '你的梗圖都還在，點一下「重試」即可繼續。',
  },
};
