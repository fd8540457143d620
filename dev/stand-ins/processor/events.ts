import { createHmac, randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import type { ProcessorEvent, Reversal } from '../../../server/src/ports/payment-processor';

const SIGNATURE_HEADER = 'x-test-signature';

function signBody(body: string | Buffer): string {
  return createHmac('sha256', 'stand-in-event-secret').update(body).digest('hex');
}

export function buildSignatureHeader(body: string): Record<string, string> {
  return { [SIGNATURE_HEADER]: signBody(body) };
}

export async function verifyEvents(
  body: Buffer,
  headers: IncomingHttpHeaders,
): Promise<ProcessorEvent[]> {
  if (headers[SIGNATURE_HEADER] !== signBody(body))
    throw new Error(`${SIGNATURE_HEADER} does not match the body`);
  return [JSON.parse(body.toString())];
}

/** Tells the server that the payment `reference` has changed, or that it has this `reversal`. */
export async function sendPaymentEvent(
  eventUrl: string,
  reference: string,
  reversal?: Reversal,
): Promise<void> {
  const id = randomUUID();
  const event: ProcessorEvent = reversal
    ? { id, reference, type: 'payment_reversed', reversal }
    : { id, reference, type: 'payment_changed' };
  const body = JSON.stringify(event);
  const response = await fetch(eventUrl, {
    method: 'POST',
    body,
    headers: buildSignatureHeader(body),
  });
  if (!response.ok) throw new Error(`POST ${eventUrl} returned ${response.status}`);
}
