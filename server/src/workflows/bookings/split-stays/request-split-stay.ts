import type { SplitStay, SplitStayRequest } from '@semestay/contract/bookings';
import type { Context } from '../../../context';
import { linkStays } from '../../../queries/split-stays';
import { RefusalError } from '../../../refusal-error';
import { getBooking } from '../get-booking';
import { storeRequest } from '../request-booking';

/** Rethrows a refusal with `label` before its message, so that the tenant knows which place it means. */
async function labelRefusal<Result>(label: string, attempt: Promise<Result>): Promise<Result> {
  try {
    return await attempt;
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    throw new RefusalError({
      ...error.refusal,
      status: error.status,
      message: `${label}: ${error.message}`,
    });
  }
}

/** Makes two ordinary requests in one transaction, so a refusal of either sends neither. */
export async function requestSplitStay(
  context: Context,
  userId: string,
  { first, second }: SplitStayRequest,
): Promise<SplitStay> {
  const ids = await context.database.runTransaction(async (transaction) => {
    const firstId = await labelRefusal(
      'First place',
      storeRequest(context, transaction, userId, first),
    );
    const secondId = await labelRefusal(
      'Second place',
      storeRequest(context, transaction, userId, second),
    );
    await linkStays(transaction, firstId, secondId);
    return { firstId, secondId };
  });
  return {
    first: await getBooking(context, { userId, bookingId: ids.firstId }),
    second: await getBooking(context, { userId, bookingId: ids.secondId }),
  };
}
