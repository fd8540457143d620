import type { NotificationListener } from '../../server/src/database/notification-listener';
import type { Queryable } from '../../server/src/database/queryable';
import type { Clock } from '../../server/src/ports/clock';

const CLOCK_CHANNEL = 'clock_changed';

/** System time plus an offset that every process on the database shares. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  constructor(
    private readonly database: Queryable,
    listener: NotificationListener,
  ) {
    listener.subscribe(CLOCK_CHANNEL, (offsetMs) => {
      this.offsetMs = Number(offsetMs);
    });
  }

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  async loadOffset(): Promise<void> {
    const row = await this.database.queryRow<{ offsetMs: number }>(
      'SELECT offset_ms FROM stand_ins.clock',
    );
    this.offsetMs = row.offsetMs;
  }

  async setTime(now: Date): Promise<void> {
    this.offsetMs = now.getTime() - Date.now();
    await this.database.execute(
      'UPDATE stand_ins.clock SET offset_ms = $1 RETURNING pg_notify($2, offset_ms::text)',
      [this.offsetMs, CLOCK_CHANNEL],
    );
  }
}
