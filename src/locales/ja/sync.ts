import type { Translation } from '../translation.type';

export const sync: Translation<'sync'> = {
  title: 'クラウド同期',
  syncNow: '今すぐ同期',
  lastSynced: '前回の同期',
  never: 'なし',
  footnote:
    'ミーム、タグ、テキストはあなた専用のクラウドストレージで同期されます。Quipboxの開発者が見ることはできません。',
  off: {
    title: '同期はオフです',
    message: 'ミームはこのiPhoneに保存されています。オンにすると、ほかのデバイスでも使えます。',
    summary: 'オフ',
    turnOn: '同期をオンにする',
  },
  waiting: {
    title: 'まだ同期していません',
    message: 'Quipboxを開いている間に自動で同期されます。',
  },
  upToDate: {
    title: '最新の状態です',
    message: 'ライブラリはクラウドに保存されています。',
    summary: '前回の同期：{{time}}',
  },
  partial: {
    title: '一部を除いて同期済み',
    summary_other: '{{count, number}}件のミームを同期できませんでした',
  },
  syncing: {
    title: '同期中…',
    checking: '変更を確認中…',
    uploading: 'アップロード中 {{completedCount, number}}/{{totalCount, number}}…',
    downloading_other: '{{count, number}}件の変更を受信済み…',
  },
  signedOut: {
    title: 'サインインが必要です',
    hint: '「設定」アプリでiCloudにサインインしてください。同期以外の機能はそのまま使えます。',
  },
  failed: { title: '現在同期できません' },
  paused: {
    summary: '一時停止中です。タップして確認してください',
    confirm: 'ライブラリをアップロード',
    decline: '同期をオフにする',
    accountChanged: {
      title: 'このアカウントと同期しますか？',
      message:
        'このiPhoneは別のクラウドアカウントにサインインしています。同期すると、ミームがこのアカウントにアップロードされ、アカウント内のミームも追加されます。まだ何もアップロードされていません。',
    },
    dataDeleted: {
      title: '再アップロードしますか？',
    },
  },
  skipped: {
    title: '同期できなかったミーム',
    footnote: 'これらのミームは変更されません。ほかのミームは引き続き同期されます。',
    newerFormat: { title: '新しいバージョンで保存', hint: 'アップデートすると同期できます' },
    invalid: { title: 'クラウド上で破損', hint: '情報を読み取れません' },
    fileUnavailable: { title: '画像を取得できません', hint: 'クラウド上にないか、破損しています' },
    localFileUnavailable: {
      title: 'アップロードできません',
      hint: 'このiPhoneにないか、破損しています',
    },
  },
};
