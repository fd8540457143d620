/** The time that every product rule reads. */
export interface Clock {
  now(): Date;
}
