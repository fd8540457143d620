import { operationsRefusals } from '@semestay/contract/operations';
import type { Context } from '../../context';
import { pingDatabase } from '../../queries/health';
import { RefusalError } from '../../refusal-error';

export async function checkHealth(context: Context): Promise<{ status: 'ok' }> {
  await pingDatabase(context.database);
  // Without its LISTEN connection, a process misses the chat messages of the others.
  if (!context.notificationListener.isConnected) {
    throw new RefusalError(operationsRefusals.databaseUnavailable);
  }
  return { status: 'ok' };
}
