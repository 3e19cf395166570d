import {
  MAX_IMAGE_MEGABYTES,
  MAX_IMAGE_MEGAPIXELS,
  MAX_IMAGES_PER_TRANSFER,
  MAX_QUERY_LENGTH,
  MAX_TAG_LENGTH,
  MAX_TAGS_PER_MEME,
  MAX_TEXT_LENGTH,
} from '../../libs/limits';
import type { Translation } from '../translation.type';

export const errors: Translation<'errors'> = {
  databaseUnreadable:
    'ライブラリを読み込めません。データは削除されていません。再試行するか、iPhoneを再起動してください。',
  databaseTooNew:
    'このライブラリは新しいバージョンのQuipboxで保存されています。アプリをアップデートしてください。',
  diskFull: 'iPhoneの空き容量が足りません。容量を確保してからもう一度お試しください。',
  fileMissing: '画像ファイルが見つかりません。',
  fileEmpty: 'ファイルが空です。',
  fileTooLarge: `画像が${MAX_IMAGE_MEGABYTES} MBを超えています。`,
  formatUnsupported: '保存できるのはJPEG、PNG、HEIC、WebP、GIFのみです。',
  imageTooManyPixels: `画像が${MAX_IMAGE_MEGAPIXELS}メガピクセルを超えています。`,
  imageUndecodable: '画像が破損しているため開けません。',
  recognitionTimeout: '文字の読み取りに時間がかかりすぎました。もう一度お試しください。',
  textTooLong: `テキストは${MAX_TEXT_LENGTH}文字以内で入力してください。`,
  tagEmpty: 'タグを入力してください。',
  tagTooLong: `タグは${MAX_TAG_LENGTH}文字以内で入力してください。`,
  tagLimitReached: `1つのミームに付けられるタグは${MAX_TAGS_PER_MEME}個までです。`,
  queryTooLong: `検索キーワードは${MAX_QUERY_LENGTH}文字以内で入力してください。`,
  tooManyImages: `一度に選べる画像は${MAX_IMAGES_PER_TRANSFER}枚までです。`,
  shareFailed: '共有先のアプリに画像を渡せませんでした。もう一度試すか、コピーをお使いください。',
  catalogUnreachable: '通信環境を確認してください',
  catalogInvalid: 'コレクションのデータに問題があります。しばらくしてからお試しください。',
  catalogTooLarge: 'コレクションが大きすぎるため、このバージョンのQuipboxでは読み込めません。',
  inboxEntryDamaged: '画像を正しく受け取れませんでした。もう一度共有してください。',
  inboxEntryTooNew: '保存を完了するには、Quipboxをアップデートしてください。',
  downloadFailed: 'ダウンロードに失敗しました。通信環境を確認してください。',
  archiveDamaged: 'ZIPファイルが破損しているため開けません。',
  archiveEmpty: 'ZIPファイルに画像が入っていません。',
  archiveTooLarge:
    '空き容量が足りないため、ZIPファイルを展開できません。容量を空けてからもう一度お試しください。',
  backupInvalid: 'バックアップのタグと文字の一覧が壊れているため、読み込みを中止しました。',
  backupTooNew:
    'このバックアップは新しいバージョンのQuipboxで作成されています。アプリをアップデートしてください。',
  backupImageMissing: 'この画像はバックアップの一覧にありますが、ファイルが含まれていません。',
  cloudSignedOut: '同期オフ：このデバイスでクラウドストレージにサインインしていません',
  cloudUnreachable: 'クラウドストレージに接続できません。あとで自動的に再試行します。',
  cloudBusy: 'クラウドストレージが混み合っています。しばらくしてから再試行します。',
  cloudFull: 'クラウドストレージがいっぱいです。同期を続けるには容量を確保してください。',
  cloudCursorExpired: '同期の情報が古くなったため、ライブラリ全体を確認し直します。',
  cloudDataDeleted:
    'クラウドストレージからQuipboxのデータが削除されました。このiPhoneのミームはそのまま残っています。',
  cloudFileMissing: 'クラウドストレージに見つからない画像があります。あとで自動的に再試行します。',
  storeUnavailable: 'App Storeに接続できません。通信環境を確認してもう一度お試しください。',
  purchaseRefused:
    'App Storeで購入を完了できませんでした。お支払い方法を確認してもう一度お試しください。',
  photoAccessDenied: '写真へのフルアクセスが必要です。「設定」で許可してください。',
  photoChangeRefused: '写真アプリでアルバムの変更が許可されませんでした。',
  unexpected: '問題が発生しました。もう一度お試しください。',
};
