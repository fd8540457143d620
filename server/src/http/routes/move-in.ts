import { moveInEndpoints as endpoints } from '@semestay/contract/bookings';
import type { Context } from '../../context';
import { RefusalError } from '../../refusal-error';
import {
  answerLandlordRequest,
  findLandlordQuestion,
  type LandlordForm,
} from '../../workflows/bookings/move-in/answer-landlord-request';
import { saveArrivalInstructions } from '../../workflows/bookings/move-in/arrival-instructions';
import { askLandlord } from '../../workflows/bookings/move-in/ask-landlord';
import { buildLandlordPage, type RefusedAnswer } from '../landlord-page';
import { sendPage } from '../pages/layout';
import { defineRoute, type Route } from '../route';
import { defineCommandRoute } from './bookings';

async function submitAnswer(
  context: Context,
  token: string,
  form: LandlordForm,
): Promise<RefusedAnswer | undefined> {
  try {
    await answerLandlordRequest(context, token, form);
    return undefined;
  } catch (error) {
    if (!(error instanceof RefusalError) || error.status >= 500) throw error;
    return { typedName: form.typedName, error };
  }
}

export const moveInRoutes: Route[] = [
  defineCommandRoute(endpoints.askLandlord, askLandlord),
  defineCommandRoute(endpoints.saveArrivalInstructions, saveArrivalInstructions),
  defineRoute(endpoints.getLandlordPage, async (context, { query, response }) => {
    const question = await findLandlordQuestion(context, context.database, query.token);
    sendPage(response, buildLandlordPage(question));
  }),
  defineRoute(endpoints.answerLandlordRequest, async (context, { query, body, response }) => {
    const refused = await submitAnswer(context, query.token, body);
    const question = await findLandlordQuestion(context, context.database, query.token);
    sendPage(response, buildLandlordPage(question, refused));
  }),
];
