import type { Translation } from '../translation.type';

export const library: Translation<'library'> = {
  select: '選取',
  filters: { label: '篩選', all: '全部', mostSent: '最常傳送', untagged: '未加標籤' },
  empty: {
    title: '還沒有梗圖',
    message: '把梗圖和相簿分開收藏，之後用標籤或圖片上的文字就能馬上找到。',
    hint: '也可以在任何 App 點「分享」，再選 Quipbox。',
  },
  emptyFilter: {
    mostSentTitle: '還沒傳送過梗圖',
    mostSentMessage: '你最常分享或拷貝的梗圖會出現在這裡。',
    untaggedTitle: '全都加上標籤了',
    untaggedMessage: '還沒加標籤的新梗圖會出現在這裡。',
    showAll: '顯示所有梗圖',
  },
  tile: {
    unnamed: '梗圖',
    animated: 'GIF',
    unavailable: '無法顯示圖片',
    share: '分享「{{name}}」',
    shareCount_other: '傳過 {{count, number}} 次',
  },
  selection: {
    prompt: '選取梗圖',
    count: '已選 {{count, number}} 張',
    selectAll: '全選',
    deselectAll: '取消全選',
    tag: '加標籤',
    deleteTitle_other: '要刪除 {{count, number}} 張梗圖嗎？',
    deleteMessage: '刪除的梗圖會在「設定」的「最近刪除」中保留 {{dayCount}} 天。',
  },
};
