import type { DataExport } from '@semestay/contract/accounts';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { exportSections, readSectionBatches, type ExportRow } from '../../queries/account-export';
import { buildSignedPhotoUrl } from '../media/photo-urls';
import { getUser } from './get-user';

// A large export holds a pool connection for seconds.
const limitExports = pLimit(2);

/** The JSON text of a `DataExport`, in chunks. */
async function* serializeAccountData(
  context: Context,
  transaction: Transaction,
  userId: string,
): AsyncGenerator<string> {
  const addPhotoUrl = (photo: ExportRow): ExportRow => ({
    ...photo,
    url: buildSignedPhotoUrl(context, String(photo.id)),
  });
  const profile: DataExport['profile'] = await getUser(context, transaction, userId);

  yield `{"exportedAt":${JSON.stringify(context.clock.now())},"profile":${JSON.stringify(profile)},"records":{`;
  for (const [index, section] of exportSections.entries()) {
    yield `${index > 0 ? ',' : ''}\n"${section}":[`;
    let separator = '\n';
    for await (const rows of readSectionBatches(transaction, section, userId)) {
      const records = section === 'photos' ? rows.map(addPhotoUrl) : rows;
      yield separator + records.map((record) => JSON.stringify(record)).join(',\n');
      separator = ',\n';
    }
    yield ']';
  }
  yield '}}';
}

/** `writeChunks` runs inside a transaction, so it must not wait for a client, and may run again. */
export function exportAccountData(
  context: Context,
  userId: string,
  writeChunks: (chunks: AsyncIterable<string>) => Promise<void>,
): Promise<void> {
  return limitExports(() =>
    context.database.runTransaction((transaction) =>
      writeChunks(serializeAccountData(context, transaction, userId)),
    ),
  );
}
