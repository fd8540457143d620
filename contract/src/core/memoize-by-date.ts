import type { CalendarDate } from './dates';

/** For date arithmetic that runs for each item of a list. Few dates exist, so nothing is evicted. */
export function memoizeByDate<Result>(
  computeResult: (date: CalendarDate) => Result,
): (date: CalendarDate) => Result {
  const resultsByDate = new Map<CalendarDate, Result>();
  return (date) => {
    let result = resultsByDate.get(date);
    if (result === undefined) {
      result = computeResult(date);
      resultsByDate.set(date, result);
    }
    return result;
  };
}
