import dayjs from 'dayjs';

/** Such as "8 Jan", with the year when it is not the current one. Its spaces do not break. */
export function formatDay(timestamp: number): string {
  const date = dayjs(timestamp);
  return date.format(date.isSame(dayjs(), 'year') ? 'D\u00A0MMM' : 'D\u00A0MMM\u00A0YYYY');
}

/** The time for today, "Yesterday", or the day. */
export function formatRecentDate(timestamp: number): string {
  const date = dayjs(timestamp);
  if (date.isSame(dayjs(), 'day')) return date.format('HH:mm');
  return date.isSame(dayjs().subtract(1, 'day'), 'day') ? 'Yesterday' : formatDay(timestamp);
}

/** Such as "8 Jan 2027, 09:44". */
export function formatDateTime(timestamp: number): string {
  return dayjs(timestamp).format('D MMM YYYY, HH:mm');
}
