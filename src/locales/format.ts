import type { TFunction } from 'i18next';

import type { Language } from '../types/language.type';

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB'];
const MINUTE_MILLISECONDS = 60_000;

/** Timestamps are milliseconds since the epoch. */
export interface Formatters {
  /** `1,234` */
  formatCount: (count: number) => string;
  /** `214 KB`, `61.4 MB`, in units of 1024, as the image size limit is. */
  formatByteCount: (byteCount: number) => string;
  /** `Jan 8, 2027` */
  formatDate: (timestamp: number) => string;
  /** `2 minutes ago`, or the date after a week. */
  formatRelativeTime: (timestamp: number, now: number) => string;
}

export function createFormatters(language: Language, t: TFunction): Formatters {
  function formatCount(count: number): string {
    return count.toLocaleString(language);
  }

  function formatByteCount(byteCount: number): string {
    const magnitude = Math.floor(Math.log2(Math.max(byteCount, 1)) / 10);
    const unitIndex = Math.min(magnitude, BYTE_UNITS.length - 1);
    const amount = (byteCount / 1024 ** unitIndex).toLocaleString(language, {
      maximumFractionDigits: unitIndex < 2 ? 0 : 1,
    });
    return `${amount} ${BYTE_UNITS[unitIndex]}`;
  }

  function formatDate(timestamp: number): string {
    return new Date(timestamp).toLocaleDateString(language, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
    });
  }

  function formatRelativeTime(timestamp: number, now: number): string {
    const minuteCount = Math.floor((now - timestamp) / MINUTE_MILLISECONDS);
    const hourCount = Math.floor(minuteCount / 60);
    const dayCount = Math.floor(hourCount / 24);
    if (minuteCount < 1) {
      return t('common.time.justNow');
    }
    if (hourCount < 1) {
      return t('common.time.minutesAgo', { count: minuteCount });
    }
    if (dayCount < 1) {
      return t('common.time.hoursAgo', { count: hourCount });
    }
    return dayCount < 7 ? t('common.time.daysAgo', { count: dayCount }) : formatDate(timestamp);
  }

  return { formatCount, formatByteCount, formatDate, formatRelativeTime };
}
