import type { Translation } from '../translation.type';

export const tags: Translation<'tags'> = {
  title: '標籤',
  filter: '篩選標籤',
  noMatch: '沒有符合「{{query}}」的標籤',
  deleted: '已刪除標籤「{{name}}」',
  empty: {
    title: '還沒有標籤',
    message: '打開梗圖並點「新增標籤」，或在圖庫選取多張一次加上。',
  },
  edit: {
    open: '編輯「{{name}}」',
    title: '編輯標籤',
    name: '標籤名稱',
    hint_other: '用於 {{count, number}} 張梗圖。改成其他標籤的名稱即可合併。',
    rename: '重新命名',
    delete: '刪除標籤',
    mergeTitle: '要合併到「{{target}}」嗎？',
    mergeMessage: '標上「{{name}}」的梗圖都會改為「{{target}}」，此動作無法復原。',
    merge: '合併',
  },
  editor: {
    title: '編輯標籤',
    titleMany_other: '為 {{count, number}} 張梗圖加標籤',
    field: '輸入標籤',
    hint: '按換行鍵即可新增',
    counter: '{{usedCount, number}} / {{totalCount, number}}',
    add: '新增「{{name}}」',
    addMany_other: '新增 {{count, number}} 個標籤',
    remove: '移除「{{name}}」',
    next: '下一張',
    partialTitle: '只有部分梗圖有，點一下全部加上',
    someRefused_other: '有 {{count, number}} 張梗圖會超過 {{limit}} 個標籤，因此已略過。',
    firstUse: '試試心情、主題或朋友的名字。用逗號分隔，可以一次新增多個。',
  },
};
