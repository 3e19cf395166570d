import type { Translation } from '../translation.type';

export const inbox: Translation<'inbox'> = {
  imported_other: '共有されたミームを{{count, number}}件追加しました',
  failed_other: '共有された画像{{count, number}}枚を追加できませんでした。',
};
