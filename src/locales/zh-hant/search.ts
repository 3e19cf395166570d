import type { Translation } from '../translation.type';

export const search: Translation<'search'> = {
  field: '搜尋標籤或梗圖中的文字',
  clearField: '清除搜尋欄位',
  firstUse: {
    title: '想用的梗圖，馬上找到',
    message: '輸入標籤或圖片裡的文字，中文、英文、日文都可以。',
  },
  recentlySent: '最近傳送',
  recent: {
    title: '最近搜尋',
    clear: '清除',
    clearLabel: '清除最近搜尋',
    remove: '移除',
    edit: '編輯「{{query}}」',
  },
  topTags: { title: '你的標籤', seeAll: '查看全部' },
  suggestion: { tag: '標籤：{{text}}，{{countLabel}}', text: '文字：{{text}}' },
  results: {
    overLimit: '{{limit, number}}+ 張梗圖',
    forQuery: '符合「{{query}}」的 {{countLabel}}',
  },
  noResults: {
    title: '找不到「{{query}}」',
    message: '試試少打幾個字，或換個寫法。',
    browseTags: '瀏覽所有標籤',
    closeMatches: '相近的結果',
  },
  tooLong: '搜尋內容太長了',
  stillReading_other: '還有 {{count, number}} 張梗圖正在辨識文字',
  rebuild: {
    title: '重建文字索引',
    idle: '搜尋不到梗圖時可以試試',
    running: '重建中 {{doneCount, number}}/{{totalCount, number}}…仍可照常搜尋',
    finished: '索引已是最新狀態',
  },
};
