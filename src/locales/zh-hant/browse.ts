import type { Translation } from '../translation.type';

export const browse: Translation<'browse'> = {
  loadFailed: '無法載入精選梗圖',
  refreshFailed: '無法更新精選梗圖',
  refresh: '更新精選梗圖',
  refreshed: '精選梗圖已是最新',
  emptyTitle: '目前還沒有精選梗圖',
  emptyMessage: '新梗圖準備中，晚點再來看看。',
  save: '儲存',
  saving: '儲存中…',
  saved: '已儲存到圖庫',
  view: '查看',
  saveFailed: '未儲存。{{reason}}',
  related: '更多類似梗圖',
  imageFailed: '無法載入圖片，點一下再試一次。',
};
