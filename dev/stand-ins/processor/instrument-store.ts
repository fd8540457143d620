import type { Queryable } from '../../../server/src/database/queryable';
import type {
  Holder,
  Instrument,
  InstrumentType,
  SetupRequest,
} from '../../../server/src/ports/payment-processor';

/** Labels by id. Every account starts with the first of each type. */
export const testInstruments: Record<InstrumentType, Record<string, string>> = {
  payment_method: {
    visa: 'Visa ending 4242',
    mastercard: 'Mastercard ending 4444',
    wallet: 'Wallet with Visa ending 1881',
    always_needs_approval: 'Visa ending 3155',
    always_declined: 'Visa ending 9995',
  },
  payout_account: {
    checking: 'Test Bank ending 6789',
    savings: 'Test Credit Union ending 1116',
  },
};

export async function findInstrument(
  database: Queryable,
  type: InstrumentType,
  holder: Holder,
): Promise<Instrument | null> {
  const choice = await database.queryOptionalRow<{ instrumentId: string | null }>(
    'SELECT instrument_id FROM stand_ins.instruments WHERE holder_id = $1 AND type = $2',
    [holder.id, type],
  );
  const instruments = Object.entries(testInstruments[type]).map(([id, label]) => ({ id, label }));
  if (choice) return instruments.find(({ id }) => id === choice.instrumentId) ?? null;
  return holder.type === 'user' ? (instruments[0] ?? null) : null;
}

/** A null `instrumentId` leaves the holder without one. */
export async function setInstrument(
  database: Queryable,
  holderId: string,
  type: InstrumentType,
  instrumentId: string | null,
): Promise<void> {
  await database.execute(
    `INSERT INTO stand_ins.instruments (holder_id, type, instrument_id) VALUES ($1, $2, $3)
     ON CONFLICT (holder_id, type) DO UPDATE SET instrument_id = $3`,
    [holderId, type, instrumentId],
  );
}

export function insertSetup(
  database: Queryable,
  { holder, type, returnUrl }: SetupRequest,
): Promise<{ id: string }> {
  return database.queryRow(
    'INSERT INTO stand_ins.setups (holder_id, type, return_url) VALUES ($1, $2, $3) RETURNING id',
    [holder.id, type, returnUrl],
  );
}

export function findSetup(
  database: Queryable,
  setupId: string,
): Promise<{ holderId: string; type: InstrumentType; returnUrl: string } | undefined> {
  return database.queryOptionalRow(
    'SELECT holder_id, type, return_url FROM stand_ins.setups WHERE id::text = $1',
    [setupId],
  );
}
