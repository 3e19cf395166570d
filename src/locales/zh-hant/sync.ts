import type { Translation } from '../translation.type';

export const sync: Translation<'sync'> = {
  title: '雲端同步',
  syncNow: '立即同步',
  lastSynced: '上次同步',
  never: '尚未同步',
  footnote: '梗圖、標籤和文字會透過你的私人雲端儲存空間同步，Quipbox 的開發者無法查看。',
  off: {
    title: '同步已關閉',
    message: '梗圖會保留在這部 iPhone 上。開啟同步後，就能在你的所有裝置上使用。',
    summary: '已關閉',
    turnOn: '開啟同步',
  },
  waiting: {
    title: '尚未同步',
    message: '開著 Quipbox 時，圖庫會自動同步。',
  },
  upToDate: {
    title: '已是最新狀態',
    message: '圖庫已存放在你的雲端儲存空間。',
    summary: '上次同步：{{time}}',
  },
  partial: {
    title: '僅部分同步',
    summary_other: '{{count, number}} 張梗圖無法同步',
  },
  syncing: {
    title: '同步中…',
    checking: '正在檢查變更…',
    uploading: '正在上傳 {{completedCount, number}}/{{totalCount, number}}…',
    downloading_other: '已收到 {{count, number}} 項變更…',
  },
  signedOut: {
    title: '尚未登入',
    hint: '請在「設定」App 中登入 iCloud。登入前，其他功能都能照常使用。',
  },
  failed: { title: '目前無法同步' },
  paused: {
    summary: '已暫停，點一下選擇處理方式',
    confirm: '上傳我的圖庫',
    decline: '關閉同步',
    accountChanged: {
      title: '要與這個帳號同步嗎？',
      message:
        '這部 iPhone 登入了另一個雲端帳號。同步會將你的梗圖上傳到這個帳號，並加入帳號中原有的梗圖。目前尚未上傳任何內容。',
    },
    dataDeleted: {
      title: '要重新上傳圖庫嗎？',
    },
  },
  skipped: {
    title: '未同步的梗圖',
    footnote: '這些梗圖會維持原狀，圖庫的其他內容仍會繼續同步。',
    newerFormat: { title: '來自較新版本', hint: '更新 App 後即可同步' },
    invalid: { title: '雲端資料已損毀', hint: '無法讀取詳細資料' },
    fileUnavailable: { title: '無法取得圖片', hint: '雲端的圖片已遺失或損毀' },
    localFileUnavailable: { title: '無法上傳', hint: '這部 iPhone 上的圖片已遺失或損毀' },
  },
};
