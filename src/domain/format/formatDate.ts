import type { Language } from '@/api/generated';

import { formatRange, NO_BREAK_SPACE } from './formatNumber';

// Every function takes ISO 8601 text and formats it in the device's time zone.

const WORD_JOINER = '\u2060';
const ENGLISH_MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** `new Date` reads a date without a time as UTC, which is the previous day west of Greenwich. */
function parseIsoDate(isoDate: string): Date {
  return new Date(isoDate.includes('T') ? isoDate : `${isoDate}T00:00:00`);
}

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

function formatMonth(date: Date, language: Language): string {
  return language === 'vi'
    ? `thg${NO_BREAK_SPACE}${date.getMonth() + 1}`
    : `${ENGLISH_MONTHS[date.getMonth()]}`;
}

/** `09:12` */
export function formatTime(isoDate: string): string {
  const date = parseIsoDate(isoDate);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** `5 thg 1`, `5 Jan` */
export function formatDay(isoDate: string, language: Language): string {
  const date = parseIsoDate(isoDate);
  return `${date.getDate()}${NO_BREAK_SPACE}${formatMonth(date, language)}`;
}

function formatCompactDay(isoDate: string, language: Language): string {
  if (language === 'en') return formatDay(isoDate, language);
  const date = parseIsoDate(isoDate);
  return `${padTwoDigits(date.getDate())}/${padTwoDigits(date.getMonth() + 1)}`;
}

/** `08/01/2027`, `8 Jan 2027` */
export function formatDate(isoDate: string, language: Language): string {
  const separator = language === 'vi' ? '/' : ' ';
  return `${formatCompactDay(isoDate, language)}${separator}${parseIsoDate(isoDate).getFullYear()}`;
}

/** `08/01 09:12`, `8 Jan 09:12` */
export function formatDateTime(isoDate: string, language: Language): string {
  return `${formatCompactDay(isoDate, language)} ${formatTime(isoDate)}`;
}

/** `11–13 thg 1`, or `30 thg 1 – 2 thg 2` across months. */
export function formatDayRange(startIso: string, endIso: string, language: Language): string {
  const start = parseIsoDate(startIso);
  const end = parseIsoDate(endIso);
  if (start.getMonth() !== end.getMonth() || start.getFullYear() !== end.getFullYear()) {
    return `${formatDay(startIso, language)} – ${formatDay(endIso, language)}`;
  }
  const days = formatRange(start.getDate(), end.getDate()).replace('–', `–${WORD_JOINER}`);
  return `${days}${NO_BREAK_SPACE}${formatMonth(end, language)}`;
}

/** A list row's timestamp: the time for today, the day for this year, otherwise the full date. */
export function formatListTime(isoDate: string, language: Language, now = new Date()): string {
  const date = parseIsoDate(isoDate);
  if (date.toDateString() === now.toDateString()) return formatTime(isoDate);
  return date.getFullYear() === now.getFullYear()
    ? formatDay(isoDate, language)
    : formatDate(isoDate, language);
}
