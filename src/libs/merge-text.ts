import type { RecordText } from '@/src/types/record.type';

function compareTexts(left: RecordText, right: RecordText): number {
  if (left.origin !== right.origin) {
    return left.origin === 'user' ? 1 : -1;
  }
  if (left.updatedAt !== right.updatedAt) {
    return left.updatedAt - right.updatedAt;
  }
  const getTieBreaker = (text: RecordText): string => JSON.stringify([text.value, text.languages]);
  return getTieBreaker(left) >= getTieBreaker(right) ? 1 : -1;
}

/** Text from the user outranks automatic text, and the latest wins within a rank. */
export function mergeText(left: RecordText | null, right: RecordText | null): RecordText | null {
  if (!left || !right) {
    return left ?? right;
  }
  return compareTexts(left, right) >= 0 ? left : right;
}
