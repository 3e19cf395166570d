import type { Translation } from '../translation.type';

export const settings: Translation<'settings'> = {
  sections: { library: '圖庫', languageAndText: '語言與文字', about: '關於' },
  storageUsed: '已用儲存空間',
  language: {
    title: '語言',
    system: '跟隨系統',
    footnote: '只會變更介面語言，三種語言的文字都能照常搜尋。',
  },
  recognitionLanguages: { title: '文字辨識語言', value: '英文、中文、日文' },
  about: {
    title: '關於 Quipbox',
    summary: '隱私權與致謝',
    version: '版本 {{version}}',
    terms: '使用條款',
    privacyPolicy: '隱私權政策',
    privacyTitle: '你的隱私',
    privacy: {
      trackingTitle: '沒有帳號、廣告與追蹤',
      trackingMessage: '開發者不會收集你的任何資料。',
      storageTitle: '梗圖只屬於你',
      storageMessage: '梗圖只存放在這部 iPhone 和你私人的 iCloud 空間，文字辨識也在裝置上完成。',
      networkTitle: '只為三件事連上網路',
      networkMessage: '「探索」的精選梗圖、訂閱狀態與雲端同步。',
    },
    creditsTitle: '致謝',
    creditUses: {
      typeface: 'App 字體',
      artwork: '梗圖插圖',
      captions: '梗圖字體',
      icons: '圖示',
      variants: '中日文異體字對照',
    },
  },
};
