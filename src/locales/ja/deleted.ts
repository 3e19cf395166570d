import type { Translation } from '../translation.type';

export const deleted: Translation<'deleted'> = {
  title: '最近削除した項目',
  emptyTitle: '削除したミームはありません',
  explanation: '削除したミームは{{dayCount}}日間ここに残り、その後完全に削除されます。',
  daysLeft_other: '残り{{count}}日',
  restore: '復元',
  restoreAll: 'すべて復元',
  erase: '今すぐ消去',
  eraseAll: 'すべて消去',
  eraseTitle_other: '{{count, number}}件を完全に削除しますか？',
  eraseMessage: '同期中のすべてのデバイスから削除されます。この操作は取り消せません。',
};
