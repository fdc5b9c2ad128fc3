import { counted, DAY, HOUR, MINUTE } from '@lukoshko/core';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';

const inRussian = (moment: string, pattern: string): string => format(parseISO(moment), pattern, { locale: ru });

/** «21 января», with the year when it isn't this one. It takes a moment or a `YYYY-MM-DD` date. */
export function formatDay(moment: string): string {
  return inRussian(moment, isThisYear(parseISO(moment)) ? 'd\u00a0MMMM' : 'd\u00a0MMMM yyyy');
}

/** «29 дек.», where there is little room. */
export function formatShortDay(moment: string): string {
  return inRussian(moment, 'd\u00a0MMM');
}

/** Follows the phone's choice of a 12- or 24-hour clock. */
export function formatTime(moment: string): string {
  return inRussian(moment, getCalendars()[0]?.uses24hourClock === false ? 'h:mm BBBB' : 'HH:mm');
}

export function formatMoment(moment: string): string {
  return `${isToday(parseISO(moment)) ? 'сегодня' : formatDay(moment)}, ${formatTime(moment)}`;
}

/** «марта 2026», to follow «с». */
export function formatMonth(moment: string): string {
  return inRussian(moment, 'MMMM yyyy');
}

/** «3 дня», «47 часов», «5 минут», to follow «ещё» or «через». */
export function formatSpan(milliseconds: number): string {
  if (milliseconds > 2 * DAY + HOUR) return counted(Math.floor(milliseconds / DAY), ['день', 'дня', 'дней']);
  if (milliseconds >= HOUR) return counted(Math.floor(milliseconds / HOUR), ['час', 'часа', 'часов']);
  return counted(Math.max(1, Math.ceil(milliseconds / MINUTE)), ['минуту', 'минуты', 'минут']);
}
