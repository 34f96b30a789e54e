import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInMonths } from 'date-fns/differenceInMonths';

export interface Age {
  readonly unit: 'now' | 'minutes' | 'hours' | 'yesterday' | 'days' | 'months' | 'years';
  readonly amount: number;
}

/** How long ago `time` was, in the largest unit that reads well. A time in the future is "now". */
export function ageOf(time: number, now: number): Age {
  const minutes = differenceInMinutes(now, time);
  if (!(minutes >= 1)) return { unit: 'now', amount: 0 };
  if (minutes < 60) return { unit: 'minutes', amount: minutes };
  const hours = differenceInHours(now, time);
  const days = differenceInCalendarDays(now, time);
  if (hours < 24 || days === 0) return { unit: 'hours', amount: hours };
  if (days === 1) return { unit: 'yesterday', amount: 1 };
  const months = differenceInMonths(now, time);
  if (months < 1) return { unit: 'days', amount: days };
  return months < 12 ? { unit: 'months', amount: months } : { unit: 'years', amount: Math.floor(months / 12) };
}
