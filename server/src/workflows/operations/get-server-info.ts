import type { EndpointResponse } from '@semestay/contract/core';
import type { operationsEndpoints } from '@semestay/contract/operations';
import type { Context } from '../../context';

type ServerInfo = EndpointResponse<typeof operationsEndpoints.getServerInfo>;

export function getServerInfo(context: Context): ServerInfo {
  const { SUPPORT_EMAIL, MAIL_FROM } = context.settings;
  const senderAddress = MAIL_FROM.replace(/^.*<|>$/g, '');
  return {
    now: context.clock.now().toISOString(),
    supportEmail: SUPPORT_EMAIL ?? senderAddress,
    paymentMode: context.paymentProcessor?.mode ?? 'not_set_up',
    hasIdentityChecks: context.identityVerifier !== undefined,
    hasSms: context.smsSender !== undefined,
  };
}
