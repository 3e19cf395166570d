import type { BoundingBox, OcrLanguage, RecognizedLine } from '@/src/types/platform';

import { cleanText } from './clean-text';

/** Vision reports 0.3 for many correct CJK lines. */
const MIN_CONFIDENCE = 0.25;
/** A line is another reading of accepted lines when they cover this fraction of its box. */
const MIN_COVERED_FRACTION = 0.6;
const MIN_KANA_FRACTION = 0.25;
const KANA_BONUS = 0.25;
const NATIVE_SCRIPT_BONUS = 0.05;

const WORD_CHARACTERS = /[\p{L}\p{N}]/gu;
const KANA = /[\u3041-\u3096\u30A1-\u30FA]/g;
const HAN = /[\u3400-\u9FFF]/g;

export interface MergedText {
  value: string;
  languages: OcrLanguage[];
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function foldText({ text }: RecognizedLine): string {
  return text.normalize('NFKC').toLowerCase();
}

function detectLanguage(text: string): OcrLanguage {
  if (countMatches(text, KANA) > 0) {
    return 'ja';
  }
  return countMatches(text, HAN) > 0 ? 'zh' : 'en';
}

/**
 * A recogniser that meets a foreign script emits symbols, which lower the score. Only the Japanese
 * one reads kana, so its kana-rich line outranks a more confident reading that dropped them.
 */
function scoreLine({ text, confidence, language }: RecognizedLine): number {
  const characterCount = countMatches(text, /\S/gu);
  const wordFraction = countMatches(text, WORD_CHARACTERS) / characterCount;
  const isKanaRich = countMatches(text, KANA) / characterCount >= MIN_KANA_FRACTION;
  const bonus = isKanaRich ? KANA_BONUS : NATIVE_SCRIPT_BONUS;
  return confidence * wordFraction + (detectLanguage(text) === language ? bonus : 0);
}

function getIntersectionArea(left: BoundingBox, right: BoundingBox): number {
  const width = Math.min(left.x + left.width, right.x + right.width) - Math.max(left.x, right.x);
  const height = Math.min(left.y + left.height, right.y + right.height) - Math.max(left.y, right.y);
  return Math.max(0, width) * Math.max(0, height);
}

function isCoveredBy(line: RecognizedLine, otherLines: RecognizedLine[]): boolean {
  const coveredArea = otherLines.reduce(
    (area, other) => area + getIntersectionArea(line.box, other.box),
    0,
  );
  return coveredArea / (line.box.width * line.box.height) >= MIN_COVERED_FRACTION;
}

/** Whether `line` is part of `other`, as when the Latin recogniser reads half of a mixed line. */
function isFragmentOf(line: RecognizedLine, other: RecognizedLine): boolean {
  return (
    isCoveredBy(line, [other]) &&
    countMatches(other.text, WORD_CHARACTERS) > countMatches(line.text, WORD_CHARACTERS) &&
    foldText(other).includes(foldText(line))
  );
}

function selectBestReadings(lines: RecognizedLine[]): RecognizedLine[] {
  const candidates = lines
    .filter(line => !lines.some(other => isFragmentOf(line, other)))
    .sort((left, right) => scoreLine(right) - scoreLine(left));
  const acceptedLines: RecognizedLine[] = [];
  for (const line of candidates) {
    // Two lines of one recogniser are distinct, even when slanted text makes their boxes overlap.
    const competingLines = acceptedLines.filter(({ language }) => language !== line.language);
    if (!isCoveredBy(line, competingLines)) {
      acceptedLines.push(line);
    }
  }
  return acceptedLines;
}

function isVerticalColumn({ text, box }: RecognizedLine): boolean {
  return text.length > 1 && detectLanguage(text) !== 'en' && box.height > 2 * box.width;
}

/** Vertical Chinese and Japanese text runs from right to left. */
function sortRow(row: RecognizedLine[]): RecognizedLine[] {
  const direction = row.every(isVerticalColumn) ? -1 : 1;
  return row.sort((left, right) => direction * (left.box.x - right.box.x));
}

function sortInReadingOrder(lines: RecognizedLine[]): RecognizedLine[] {
  const rows: RecognizedLine[][] = [];
  for (const line of [...lines].sort((left, right) => left.box.y - right.box.y)) {
    const row = rows.at(-1);
    if (row && line.box.y < row[0].box.y + row[0].box.height / 2) {
      row.push(line);
    } else {
      rows.push([line]);
    }
  }
  return rows.flatMap(sortRow);
}

/** Combines the recognisers' output into one text, with the best reading of each line. */
export function mergeRecognizedLines(lines: RecognizedLine[]): MergedText {
  const legibleLines = lines
    .map(line => ({ ...line, text: cleanText(line.text) }))
    .filter(
      line => line.confidence >= MIN_CONFIDENCE && countMatches(line.text, WORD_CHARACTERS) > 0,
    );
  const orderedLines = sortInReadingOrder(selectBestReadings(legibleLines));
  const texts = [...new Set(orderedLines.map(line => line.text))];
  return { value: texts.join('\n'), languages: [...new Set(texts.map(detectLanguage))].sort() };
}
