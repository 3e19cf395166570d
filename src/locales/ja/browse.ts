import type { Translation } from '../translation.type';

export const browse: Translation<'browse'> = {
  loadFailed: 'コレクションを読み込めません',
  refreshFailed: '新着を確認できません',
  refresh: '新着を確認',
  refreshed: 'コレクションは最新です',
  emptyTitle: 'まだミームがありません',
  emptyMessage: '新しいミームを準備中です。また見に来てください。',
  save: '保存',
  saving: '保存中…',
  saved: 'ライブラリに保存しました',
  view: '表示',
  saveFailed: '未保存です。{{reason}}',
  related: '似ているミーム',
  imageFailed: '画像を読み込めません。タップして再試行できます。',
};
