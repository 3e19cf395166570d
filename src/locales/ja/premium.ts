import type { Translation } from '../translation.type';

export const premium: Translation<'premium'> = {
  title: 'プレミアム',
  name: 'Quipboxプレミアム',
  status: {
    free: 'プレミアムに登録',
    on: 'プレミアム利用中',
    expired: 'プレミアムは終了しました',
    trialEnds: '無料体験は{{date}}まで',
    activeUntil: '{{date}}まで有効',
    endedOn: '{{date}}に終了・タップして再登録',
  },
  manage: 'サブスクリプションを管理',
  album: {
    title: '写真アルバム',
    favorites: 'お気に入りにも追加',
    off: 'ミームを写真アプリに自動で追加',
    count_other: 'アルバムに{{count, number}}件のミーム',
    expired: '停止中・写真はアルバムに残ります',
    noAccess: '停止中・フルアクセスが必要です',
    failed_other: '{{count, number}}件を追加できませんでした',
    progress: {
      matching: 'アルバムを確認中 {{position, number}}/{{total, number}}…',
      adding: '追加中 {{position, number}}/{{total, number}}…',
      favorites: 'お気に入りを更新中 {{position, number}}/{{total, number}}…',
    },
    enable: {
      title: '写真アプリに追加しますか？',
      message:
        'ミームは「{{albumTitle}}」アルバムに入り、写真ライブラリにも表示されます。あとでオフにしても写真は残ります。',
      confirm: '写真に追加',
    },
    access: {
      title: 'フルアクセスが必要です',
      message:
        '同じミームを重複させずにアルバムを更新するために使います。「設定」の「写真」で「フルアクセス」を選んでください。',
      openSettings: '設定を開く',
      notNow: 'あとで',
    },
  },
  paywall: {
    tagline: 'どのアプリからでも、ミームを選べる',
    benefits: {
      albumTitle: 'アルバムはおまかせ',
      albumMessage: '保存したミームが写真アプリに並びます。',
      favoritesTitle: 'お気に入りからワンタップ',
      favoritesMessage: 'お気に入りへの自動追加も選べます。',
      keepTitle: '写真はずっとそのまま',
      keepMessage: 'いつ解約しても、アルバムの写真は残ります。',
    },
    price: '月額{{price}}',
    noTrial: 'いつでも解約できます',
    trial: {
      day: '最初の{{unitCount}}日間は無料',
      week: '最初の{{unitCount}}週間は無料',
      month: '最初の{{unitCount}}か月間は無料',
      year: '最初の{{unitCount}}年間は無料',
    },
    subscribe: '登録する',
    purchasing: '確認中…',
    restore: '購入を復元',
    redeem: 'コードを使う',
    renewal: '解約するまで毎月自動更新。写真へのフルアクセスが必要です。',
    privacy: 'プライバシー',
    unavailable: '価格を読み込めません',
    notices: {
      pending: '承認待ちです。購入が完了すると、自動でプレミアムが有効になります。',
      cancelled: '購入をキャンセルしました。料金はかかりません。',
      nothingToRestore: 'このApple Accountには、復元できるサブスクリプションがありません。',
    },
    successTitle: 'プレミアムへようこそ',
    continue: '続ける',
  },
};
