import type { Translation } from '../translation.type';

export const deleted: Translation<'deleted'> = {
  title: '最近刪除',
  emptyTitle: '沒有刪除的梗圖',
  explanation: '移除的梗圖會在這裡保留 {{dayCount}} 天，之後便永久刪除。',
  daysLeft_other: '剩 {{count}} 天',
  restore: '放回圖庫',
  restoreAll: '全部放回',
  erase: '立即清除',
  eraseAll: '全部清除',
  eraseTitle_other: '要永久刪除 {{count, number}} 張梗圖嗎？',
  eraseMessage: '所有同步的裝置都會一併刪除，且無法復原。',
};
