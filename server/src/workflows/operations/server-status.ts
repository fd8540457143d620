import type { EndpointResponse } from '@semestay/contract/core';
import { operationsRefusals, type operationsEndpoints } from '@semestay/contract/operations';
import type { Context } from '../../context';
import { pingDatabase } from '../../queries/health';
import { RefusalError } from '../../refusal-error';
import { getMinimumChargeCents } from './minimum-charge';

export async function checkHealth(context: Context): Promise<{ status: 'ok' }> {
  await pingDatabase(context.database);
  // Without its LISTEN connection, a process misses the chat messages of the others.
  if (!context.notificationListener.isConnected) {
    throw new RefusalError(operationsRefusals.databaseUnavailable);
  }
  return { status: 'ok' };
}

type ServerInfo = EndpointResponse<typeof operationsEndpoints.getServerInfo>;

export function getServerInfo(context: Context): ServerInfo {
  return {
    now: context.clock.now().toISOString(),
    supportEmail: context.settings.SUPPORT_EMAIL,
    supportResponseHours: context.settings.SUPPORT_RESPONSE_HOURS,
    paymentMode: context.paymentProcessor?.mode ?? 'not_set_up',
    minimumChargeCents: getMinimumChargeCents(context),
    hasIdentityChecks: context.identityVerifier !== undefined,
    hasSms: context.smsSender !== undefined,
  };
}
