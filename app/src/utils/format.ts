import dayjs from 'dayjs';
import { t } from 'i18next';

function split(totalSeconds: number) {
  const whole = Math.floor(totalSeconds);
  return {
    hours: Math.floor(whole / 3600),
    minutes: Math.floor(whole / 60) % 60,
    seconds: whole % 60,
  };
}

/** "04:12", or "1:04:12" from an hour on. */
export function formatTimer(totalSeconds: number): string {
  const { hours, minutes, seconds } = split(totalSeconds);
  const rest = [minutes, seconds].map((part) => `${part}`.padStart(2, '0'));
  return (hours ? [hours, ...rest] : rest).join(':');
}

/** "45 s", "6 min 12 s", "9 min" or "1 h 5 min". */
export function formatLength(totalSeconds: number): string {
  const { hours, minutes, seconds } = split(totalSeconds);
  const showsSeconds = !hours && (seconds > 0 || !minutes);
  return [
    hours > 0 && t('common.time.hours', { count: hours }),
    minutes > 0 && t('common.time.minutes', { count: minutes }),
    showsSeconds && t('common.time.seconds', { count: seconds }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** "09:45" */
export function formatTime(instant: dayjs.ConfigType): string {
  return dayjs(instant).format('HH:mm');
}

/** "14 Mar 1968" */
export function formatDate(date: dayjs.ConfigType): string {
  return dayjs(date).format('D MMM YYYY');
}

/** "Thursday 14 March" */
export function formatWeekday(date?: dayjs.ConfigType): string {
  return dayjs(date).format('dddd D MMMM');
}

/** "Today", "Yesterday" or the date. */
export function formatDay(instant: dayjs.ConfigType): string {
  const today = dayjs();
  if (today.isSame(instant, 'day')) return t('common.time.today');
  return today.subtract(1, 'day').isSame(instant, 'day')
    ? t('common.time.yesterday')
    : formatDate(instant);
}

/** "Today 09:45" */
export function formatMoment(instant: dayjs.ConfigType): string {
  return `${formatDay(instant)} ${formatTime(instant)}`;
}

/** "Born 14 Mar 1968", or nothing where the birth date is unknown. */
export function formatBirth(dob: string | null): string {
  return dob ? t('common.time.born', { date: formatDate(dob) }) : '';
}

/** Joins the parts of a caption that are there. */
export function joinCaption(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** "RE" for "Dr. Rowan Ellery, MD". */
export function initials(name: string): string {
  const [beforeDegrees = ''] = name.split(',');
  const letters = beforeDegrees
    .replace(/^\s*(dr|prof)\b\.?/i, '')
    .split(/\s+/)
    .flatMap((word) => [...word].slice(0, 1));
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}
