import { millisecondsInDay } from 'date-fns/constants';
import type { Context } from '../../server/src/context';

type Step = (context: Context) => Promise<unknown>;

/** A context whose clock runs `dayOffset` days from now, for writing history. */
export function shiftContext(context: Context, dayOffset: number): Context {
  const now = (): Date => new Date(context.clock.now().getTime() + dayOffset * millisecondsInDay);
  return { ...context, clock: { now } };
}

/** Runs the demo's history oldest first, because Activity and chats list rows as they were stored. */
export class Timeline {
  private readonly entries: { day: number; step: Step }[] = [];

  /** `day` counts from now. Steps with the same `day` keep their order. */
  scheduleStep(day: number, step: Step): void {
    this.entries.push({ day, step });
  }

  async runSteps(context: Context): Promise<void> {
    for (const { day, step } of this.entries.toSorted((first, second) => first.day - second.day)) {
      await step(shiftContext(context, day));
    }
  }
}
