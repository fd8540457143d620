import { accountEndpoints as endpoints } from '@semestay/contract/accounts';
import type { Request } from 'express';
import { confirmContactChange, requestContactChange } from '../../workflows/account/change-contact';
import { deleteAccount } from '../../workflows/account/delete-account';
import { exportAccountData } from '../../workflows/account/export-account-data';
import { getUser } from '../../workflows/account/get-user';
import { updateProfile } from '../../workflows/account/update-profile';
import {
  confirmSchoolEmail,
  requestSchoolEmail,
} from '../../workflows/account/verify-school-email';
import { signIn } from '../../workflows/auth/sign-in';
import { confirmSignUp, requestSignUp } from '../../workflows/auth/sign-up';
import { listActiveBookings } from '../../workflows/bookings/list-active-bookings';
import { resendCode } from '../../workflows/challenges/resend-code';
import { changePassword } from '../../workflows/passwords/change-password';
import {
  confirmPasswordReset,
  requestPasswordReset,
} from '../../workflows/passwords/reset-password';
import { endOtherSessions, endSession } from '../../workflows/sessions/end-sessions';
import { listSessions } from '../../workflows/sessions/list-sessions';
import { defineRoute, type Route } from '../route';

/** `request.ip` is undefined once the client has disconnected. */
function getIpAddress(request: Request): string {
  return request.ip ?? 'unknown';
}

export const accountRoutes: Route[] = [
  defineRoute(endpoints.signUp, (context, { body, request }) =>
    requestSignUp(context, body, getIpAddress(request)),
  ),
  defineRoute(endpoints.confirmSignUp, (context, { body }) => confirmSignUp(context, body)),
  defineRoute(endpoints.resendCode, (context, { body, request }) =>
    resendCode(context, body, getIpAddress(request)),
  ),
  defineRoute(endpoints.signIn, (context, { body, request }) =>
    signIn(context, body, getIpAddress(request)),
  ),
  defineRoute(endpoints.requestPasswordReset, (context, { body, request }) =>
    requestPasswordReset(context, body, getIpAddress(request)),
  ),
  defineRoute(endpoints.confirmPasswordReset, (context, { body, request }) =>
    confirmPasswordReset(context, body, getIpAddress(request)),
  ),
  defineRoute(endpoints.signOut, (context, { userId, sessionId }) =>
    endSession(context, userId, sessionId),
  ),

  defineRoute(endpoints.getMe, (context, { userId }) => getUser(context, context.database, userId)),
  defineRoute(endpoints.updateMe, (context, { userId, body }) =>
    updateProfile(context, userId, body),
  ),
  defineRoute(endpoints.deleteMe, (context, { userId, body }) =>
    deleteAccount(context, userId, body.password),
  ),
  defineRoute(endpoints.listDeletionBlockers, async (context, { userId }) => ({
    items: await listActiveBookings(context.database, userId),
    nextCursor: null,
  })),
  defineRoute(endpoints.exportMyData, (context, { userId }) => exportAccountData(context, userId)),
  defineRoute(endpoints.changePassword, (context, { userId, sessionId, body }) =>
    changePassword(context, { userId, sessionId }, body),
  ),
  defineRoute(endpoints.requestContactChange, (context, { userId, body, request }) =>
    requestContactChange(context, userId, body, getIpAddress(request)),
  ),
  defineRoute(endpoints.confirmContactChange, (context, { userId, body }) =>
    confirmContactChange(context, userId, body),
  ),
  defineRoute(endpoints.requestSchoolEmail, (context, { userId, body, request }) =>
    requestSchoolEmail(context, userId, body.email, getIpAddress(request)),
  ),
  defineRoute(endpoints.confirmSchoolEmail, (context, { userId, body }) =>
    confirmSchoolEmail(context, userId, body),
  ),
  defineRoute(endpoints.listSessions, (context, { userId, sessionId, query }) =>
    listSessions(context, { userId, sessionId }, query),
  ),
  defineRoute(endpoints.endOtherSessions, (context, { userId, sessionId }) =>
    endOtherSessions(context, userId, sessionId),
  ),
  defineRoute(endpoints.endSession, (context, { userId, params }) =>
    endSession(context, userId, params.id),
  ),
];
