import type { Translation } from '../translation.type';

export const importMessages: Translation<'import'> = {
  add: '加入梗圖',
  fromPhotos: '從「照片」匯入',
  fromFiles: '從「檔案」匯入',
  preparing: '準備中…',
  progress: '匯入中 {{position}}/{{totalCount}}…',
  outcomes: { finished: '匯入完成', stopped: '已停止匯入', failed: '沒有匯入任何圖片' },
  imported: '已匯入',
  duplicates: '略過重複',
  failed: '失敗',
  photoName: '第 {{position}} 張照片（共 {{totalCount}} 張）',
  failures: {
    fileEmpty: '{{name}}是空的檔案',
    fileMissing: '{{name}}無法載入，請檢查網路連線後再試一次',
    fileTooLarge: '{{name}}超過 {{megabyteCount}} MB',
    formatUnsupported: '{{name}}不是 JPEG、PNG、HEIC、WebP 或 GIF',
    imageTooManyPixels: '{{name}}超過 {{megapixelCount}} 百萬像素',
    imageUndecodable: '{{name}}已損毀，無法開啟',
    other: '{{name}}：{{reason}}',
  },
  moreFailures: '還有 {{count, number}} 個',
  tagImported_other: '為這 {{count, number}} 張加標籤',
  importMore: '繼續匯入',
};
