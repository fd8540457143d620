import type { Proposal, SignatureInput, TermsChange } from '@semestay/contract/bookings';
import type { Context } from '../../server/src/context';
import { getUser } from '../../server/src/workflows/accounts/get-user';
import { acceptProposal } from '../../server/src/workflows/bookings/proposals/answer-proposal';
import { proposeChange } from '../../server/src/workflows/bookings/proposals/make-proposal';
import type { BookingKey } from '../../server/src/workflows/bookings/steps/perform-action';

export async function buildSignature(context: Context, party: BookingKey): Promise<SignatureInput> {
  const { name } = await getUser(context, context.database, party.userId);
  return { typedName: name, consent: true };
}

export async function seedProposal(
  context: Context,
  party: BookingKey,
  terms: TermsChange,
): Promise<Proposal> {
  return proposeChange(context, party, { ...terms, ...(await buildSignature(context, party)) });
}

export async function seedAgreedChange(
  context: Context,
  { tenant, provider }: { tenant: BookingKey; provider: BookingKey },
  terms: TermsChange,
): Promise<void> {
  const { id: proposalId } = await seedProposal(context, tenant, terms);
  await acceptProposal(
    context,
    { ...provider, proposalId },
    await buildSignature(context, provider),
  );
}
