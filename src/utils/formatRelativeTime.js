import dayjs from 'dayjs';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const DAYS_PER_WEEK = 7;

/** Returns "now", "4m", "3h" or "2d", and a date from one week on. */
export const formatRelativeTime = (timestamp, currentTime) => {
  const time = dayjs(timestamp);
  const now = dayjs(currentTime);
  const minutes = now.diff(time, 'minute');
  const hours = now.diff(time, 'hour');
  const days = now.diff(time, 'day');

  if (minutes < 1) {
    return 'now';
  }
  if (minutes < MINUTES_PER_HOUR) {
    return `${minutes}m`;
  }
  if (hours < HOURS_PER_DAY) {
    return `${hours}h`;
  }
  if (days < DAYS_PER_WEEK) {
    return `${days}d`;
  }
  return time.format(time.isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY');
};
