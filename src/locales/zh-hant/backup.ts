import type { Translation } from '../translation.type';

export const backup: Translation<'backup'> = {
  title: '備份',
  export: '匯出圖庫',
  exportHint: '將圖片、標籤和文字存成一個 ZIP 檔',
  exportProgress: '正在準備備份… {{percent}}%',
  exported_other: '已匯出 {{count, number}} 張梗圖',
  exportIncomplete_other: '已匯出，但有 {{count, number}} 張梗圖因找不到圖片而未包含',
  import: '匯入備份',
  importHint: '併入目前的圖庫，不會取代現有梗圖',
  filesHint: '可選圖片，或含有上千張圖片的 ZIP 檔',
};
