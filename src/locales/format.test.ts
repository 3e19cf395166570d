import { createI18n } from '.';
import { createFormatters } from './format';

const createFormat = language => createFormatters(language, createI18n(language).t);
const NOW = new Date(2027, 0, 20, 12).getTime();
const MINUTE = 60_000;

it.each([
  [0, '0 B'],
  [214 * 1024, '214 KB'],
  [61.42 * 1024 ** 2, '61.4 MB'],
  [2000 * 1024 ** 3, '2,000 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(createFormat('en').formatByteCount(byteCount)).toBe(expected);
});

it.each([
  ['en', -5, 'just now'],
  ['en', 1, '1 minute ago'],
  ['en', 150, '2 hours ago'],
  ['ja', 3 * 24 * 60, '3日前'],
  ['zh-Hant', 2, '2 分鐘前'],
  ['en', 12 * 24 * 60, 'Jan 8, 2027'],
])('formats in %s an age of %d minutes as %s', (language, minuteCount, expected) => {
  expect(createFormat(language).formatRelativeTime(NOW - minuteCount * MINUTE, NOW)).toBe(expected);
});
