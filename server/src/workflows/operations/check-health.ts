import type { Context } from '../../context';
import { pingDatabase } from '../../queries/health';

export async function checkHealth(context: Context): Promise<{ status: 'ok' }> {
  await pingDatabase(context.database);
  return { status: 'ok' };
}
