import { getCalendars } from 'expo-localization';
import moment, { type MomentInput } from 'moment';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

export function is24HourClock(): boolean {
  return getCalendars()[0]?.uses24hourClock ?? false;
}

/** Returns the device's IANA time zone. */
export function getTimeZone(): string {
  return getCalendars()[0]?.timeZone ?? 'UTC';
}

/** "21:05" or "9:05 PM", following the device's setting. */
export function formatClockTime(time: MomentInput): string {
  return moment(time).format(is24HourClock() ? 'HH:mm' : 'h:mm A');
}

/** "1 Mar", with the year when it differs from that of `now`. */
export function formatDate(time: MomentInput, now: number): string {
  return moment(time).format(moment(time).isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** "Today", "Yesterday" or "Mon, 1 Mar". */
export function formatDay(time: MomentInput, now: number): string {
  const day = moment(time);
  if (day.isSame(now, 'day')) {
    return 'Today';
  }
  if (day.isSame(moment(now).subtract(1, 'day'), 'day')) {
    return 'Yesterday';
  }
  return `${day.format('ddd')}, ${formatDate(time, now)}`;
}

function getElapsedMinutes(since: MomentInput, now: number): number {
  return Math.max(0, moment(now).diff(moment(since).startOf('minute'), 'minutes'));
}

/** "<1m", "38m", "5h" or "12d". */
export function formatElapsedTime(since: MomentInput, now: number): string {
  const minutes = getElapsedMinutes(since, now);
  if (minutes >= MINUTES_PER_DAY) {
    return `${Math.floor(minutes / MINUTES_PER_DAY)}d`;
  }
  if (minutes >= MINUTES_PER_HOUR) {
    return `${Math.floor(minutes / MINUTES_PER_HOUR)}h`;
  }
  return minutes === 0 ? '<1m' : `${minutes}m`;
}

/** "now", the elapsed time for up to a week, and then the date. */
export function formatRelativeTime(time: MomentInput, now: number): string {
  const minutes = getElapsedMinutes(time, now);
  if (minutes === 0) {
    return 'now';
  }
  return minutes < MINUTES_PER_WEEK ? formatElapsedTime(time, now) : formatDate(time, now);
}

/** "a few seconds" or "38 minutes", for screen readers, which read "38m" as meters. */
export function describeElapsedTime(since: MomentInput, now: number): string {
  return moment.duration(getElapsedMinutes(since, now), 'minutes').humanize({ m: 60, h: 24 });
}
