import type { Translation } from '../translation.type';

export const inbox: Translation<'inbox'> = {
  imported_other: '已加入 {{count, number}} 張分享來的梗圖',
  failed_other: '有 {{count, number}} 張分享來的圖片未能加入。',
};
