import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';
import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import type {Week} from '../services/api';

/** An ISO 8601 time or date, or Unix milliseconds. A date stays that calendar day. */
export type Instant = string | number;

const toDate = (instant: Instant) =>
  typeof instant === 'string' ? parseISO(instant) : new Date(instant);

/** Creating a format is slow on Hermes, so it is reused until the device's UTC offset changes. */
const createFormatter = (options: Intl.DateTimeFormatOptions) => {
  const formatsByOffset: Record<number, Intl.DateTimeFormat> = {};
  return (instant: Instant) => {
    const offset = new Date().getTimezoneOffset();
    formatsByOffset[offset] ??= new Intl.DateTimeFormat(undefined, options);
    return formatsByOffset[offset].format(toDate(instant));
  };
};

export const formatTime = createFormatter({hour: 'numeric', minute: '2-digit'});
export const formatDate = createFormatter({month: 'short', day: 'numeric'});
export const formatLongDate = createFormatter({
  weekday: 'long',
  month: 'short',
  day: 'numeric',
});
export const formatMonth = createFormatter({month: 'long', year: 'numeric'});
export const formatWeekday = createFormatter({weekday: 'long'});
export const formatWeekdayLetter = createFormatter({weekday: 'narrow'});

export const formatWeek = (week: Week) =>
  `${formatDate(week.firstDate)} – ${formatDate(week.lastDate)}`;

export const formatDay = (instant: Instant, now: number) =>
  ['Today', 'Yesterday'][differenceInCalendarDays(now, toDate(instant))] ??
  formatLongDate(instant);

/** The time alone for today, and otherwise the date and the time. */
export const formatTimestamp = (instant: Instant, now: number) =>
  differenceInCalendarDays(now, toDate(instant)) === 0
    ? formatTime(instant)
    : `${formatDate(instant)}, ${formatTime(instant)}`;

/** Minutes and seconds, such as "12:41". Never negative. */
export const formatCountdown = (milliseconds: number) => {
  const seconds = Math.max(Math.ceil(milliseconds / 1000), 0);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
};

/** Whole minutes or hours, such as "2 min" or "23 h". At least one minute. */
export const formatDuration = (milliseconds: number) =>
  milliseconds < millisecondsInHour
    ? `${Math.max(Math.floor(milliseconds / millisecondsInMinute), 1)} min`
    : `${Math.floor(milliseconds / millisecondsInHour)} h`;

export const getDeviceTimeZone = () =>
  Intl.DateTimeFormat().resolvedOptions().timeZone;

/** "Lisbon time" for "Europe/Lisbon". */
export const formatTimeZone = (timeZone: string) =>
  `${timeZone.replace(/.*\//, '').replaceAll('_', ' ')} time`;
