const LINE_BREAKS = /\r\n?|[\u2028\u2029]/g;
// NUL truncates a string in SQLite, and a lone surrogate has no UTF-8 encoding.
const UNSTORABLE_CHARACTERS = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;

/** Returns `text` trimmed, in NFC, with LF line breaks and without unstorable characters. */
export function cleanText(text: string): string {
  return text.replace(LINE_BREAKS, '\n').replace(UNSTORABLE_CHARACTERS, '').normalize('NFC').trim();
}

export function countCodePoints(text: string): number {
  return [...text].length;
}
