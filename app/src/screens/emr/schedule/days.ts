import dayjs from 'dayjs';

/** Days are YYYY-MM-DD on this device's calendar. */
export interface DatePickerProps {
  day: string;
  onPick: (day: string) => void;
  onClose: () => void;
}

/** With no moment, today. */
export function dayOf(moment?: dayjs.ConfigType): string {
  return dayjs(moment).format('YYYY-MM-DD');
}

/** Monday to Sunday. */
export function weekOf(day: string): string[] {
  const sinceMonday = (dayjs(day).day() + 6) % 7;
  return Array.from({ length: 7 }, (_, index) =>
    dayOf(dayjs(day).add(index - sinceMonday, 'day')),
  );
}
