import type { Translation } from '../translation.type';

export const importMessages: Translation<'import'> = {
  add: 'ミームを追加',
  fromPhotos: '写真から読み込む',
  fromFiles: 'ファイルから読み込む',
  preparing: '準備中…',
  progress: '読み込み中 {{position}}/{{totalCount}}…',
  outcomes: {
    finished: '読み込み完了',
    stopped: '読み込みを中止しました',
    failed: '読み込めませんでした',
  },
  imported: '追加',
  duplicates: '重複をスキップ',
  failed: '失敗',
  photoName: '{{totalCount}}枚中{{position}}枚目の写真',
  failures: {
    fileEmpty: '{{name}}は空のファイルです',
    fileMissing: '{{name}}を取得できません。通信環境を確認してください',
    fileTooLarge: '{{name}}は{{megabyteCount}} MBを超えています',
    formatUnsupported: '{{name}}はJPEG、PNG、HEIC、WebP、GIFのいずれでもありません',
    imageTooManyPixels: '{{name}}は{{megapixelCount}}メガピクセルを超えています',
    imageUndecodable: '{{name}}は破損しているため開けません',
    other: '{{name}}：{{reason}}',
  },
  moreFailures: 'ほか{{count, number}}件',
  tagImported_other: 'この{{count, number}}件にタグを付ける',
  importMore: 'さらに追加',
};
