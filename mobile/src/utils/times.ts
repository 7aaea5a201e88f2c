import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

type Time = string | number;

export const dayOf = (time: Time): string => format(time, 'd MMM yyyy');

export const dayAndTime = (time: Time): string => format(time, 'd MMM yyyy, HH:mm');

/** With the day, unless it is that of `now`. */
export const clockTime = (time: Time, now: Time, pattern = 'HH:mm'): string =>
  format(time, isSameDay(time, now) ? pattern : `${pattern} 'on' d MMM`);
