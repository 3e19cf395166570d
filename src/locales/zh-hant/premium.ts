import type { Translation } from '../translation.type';

export const premium: Translation<'premium'> = {
  title: '進階版',
  name: 'Quipbox 進階版',
  status: {
    free: '升級 Quipbox 進階版',
    on: '進階版已啟用',
    expired: '進階版已到期',
    trialEnds: '免費試用至 {{date}}',
    activeUntil: '本期至 {{date}}',
    endedOn: '已於 {{date}}到期，點一下續訂',
  },
  manage: '管理訂閱',
  album: {
    title: '照片相簿',
    favorites: '同時加入喜好項目',
    off: '自動把梗圖放進「照片」的相簿',
    count_other: '相簿裡有 {{count, number}} 張梗圖',
    expired: '已暫停，相簿裡的照片都會保留',
    noAccess: '已暫停，需要完整取用權限',
    failed_other: '有 {{count, number}} 張梗圖無法加入',
    progress: {
      matching: '正在比對相簿 {{position, number}}/{{total, number}}…',
      adding: '正在加入 {{position, number}}/{{total, number}}…',
      favorites: '正在更新喜好項目 {{position, number}}/{{total, number}}…',
    },
    enable: {
      title: '要把梗圖加入「照片」嗎？',
      message:
        '梗圖會放進名為「{{albumTitle}}」的相簿，也會出現在你的照片圖庫中。之後關閉這項功能，照片仍會保留。',
      confirm: '加入「照片」',
    },
    access: {
      title: '請允許完整取用照片',
      message:
        'Quipbox 需要完整取用權限，才能更新相簿並避免重複加入。請在「設定」中點一下「照片」，再選擇「完整取用權限」。',
      openSettings: '打開「設定」',
      notNow: '稍後再說',
    },
  },
  paywall: {
    tagline: '在任何 App 選照片，都找得到你的梗圖',
    benefits: {
      albumTitle: '自動整理的相簿',
      albumMessage: '存下的每張梗圖都會出現在「照片」。',
      favoritesTitle: '在喜好項目一點就到',
      favoritesMessage: '也可以同時標記為喜好項目。',
      keepTitle: '照片永遠是你的',
      keepMessage: '隨時可以取消，相簿裡的照片都會保留。',
    },
    price: '每月 {{price}}',
    noTrial: '隨時可以取消',
    trial: {
      day: '免費試用 {{unitCount}} 天後開始收費',
      week: '免費試用 {{unitCount}} 週後開始收費',
      month: '免費試用 {{unitCount}} 個月後開始收費',
      year: '免費試用 {{unitCount}} 年後開始收費',
    },
    subscribe: '訂閱',
    purchasing: '確認中…',
    restore: '回復購買',
    redeem: '兌換代碼',
    renewal: '每月自動續訂，直到取消為止。需要照片的完整取用權限。',
    privacy: '隱私權',
    unavailable: '無法載入價格',
    notices: {
      pending: '正在等待核准，購買完成後就會自動啟用進階版。',
      cancelled: '已取消購買，沒有向你收費。',
      nothingToRestore: '這個 Apple 帳號沒有可回復的有效訂閱。',
    },
    successTitle: '歡迎使用進階版',
    continue: '繼續',
  },
};
