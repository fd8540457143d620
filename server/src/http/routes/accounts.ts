import { accountEndpoints as endpoints } from '@semestay/contract/accounts';
import type { Request } from 'express';
import {
  confirmContactChange,
  removeContact,
  requestContactChange,
} from '../../workflows/accounts/change-contact';
import { getCodeDelivery } from '../../workflows/accounts/codes/get-code-delivery';
import { resendCode } from '../../workflows/accounts/codes/resend-code';
import { deleteAccount, listActiveBookings } from '../../workflows/accounts/delete-account';
import { getUser } from '../../workflows/accounts/get-user';
import { changePassword } from '../../workflows/accounts/passwords/change-password';
import {
  confirmPasswordReset,
  requestPasswordReset,
} from '../../workflows/accounts/passwords/reset-password';
import {
  endOtherSessions,
  endSession,
  listSessions,
} from '../../workflows/accounts/sessions/manage-sessions';
import { signIn } from '../../workflows/accounts/sign-in/sign-in';
import { confirmSignUp, requestSignUp } from '../../workflows/accounts/sign-in/sign-up';
import { updateProfile } from '../../workflows/accounts/update-profile';
import {
  confirmSchoolEmail,
  removeSchoolEmail,
  requestSchoolEmail,
} from '../../workflows/accounts/verify-school-email';
import { defineRoute, type Route } from '../route';
import { sendAccountExport } from '../send-account-export';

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
  defineRoute(endpoints.getCodeDelivery, (context, { query }) =>
    getCodeDelivery(context, query.challengeId),
  ),
  defineRoute(endpoints.signIn, (context, { body, request }) =>
    signIn(context, body, getIpAddress(request)),
  ),
  defineRoute(endpoints.requestPasswordReset, (context, { body, request }) =>
    requestPasswordReset(context, body, getIpAddress(request)),
  ),
  defineRoute(endpoints.confirmPasswordReset, (context, { body }) =>
    confirmPasswordReset(context, body),
  ),
  defineRoute(endpoints.signOut, (context, { userId, sessionId }) =>
    endSession(context, { userId, sessionId }, sessionId),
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
  defineRoute(endpoints.exportMyData, (context, { userId, response }) =>
    sendAccountExport(context, userId, response),
  ),
  defineRoute(endpoints.changePassword, (context, { userId, sessionId, body }) =>
    changePassword(context, { userId, sessionId }, body),
  ),
  defineRoute(endpoints.requestContactChange, (context, { userId, body, request }) =>
    requestContactChange(context, userId, body, getIpAddress(request)),
  ),
  defineRoute(endpoints.confirmContactChange, (context, { userId, body }) =>
    confirmContactChange(context, userId, body),
  ),
  defineRoute(endpoints.removeContact, (context, { userId, body }) =>
    removeContact(context, userId, body),
  ),
  defineRoute(endpoints.requestSchoolEmail, (context, { userId, body, request }) =>
    requestSchoolEmail(context, userId, body.email, getIpAddress(request)),
  ),
  defineRoute(endpoints.confirmSchoolEmail, (context, { userId, body }) =>
    confirmSchoolEmail(context, userId, body),
  ),
  defineRoute(endpoints.removeSchoolEmail, (context, { userId }) =>
    removeSchoolEmail(context, userId),
  ),
  defineRoute(endpoints.listSessions, (context, { userId, sessionId, query }) =>
    listSessions(context, { userId, sessionId }, query),
  ),
  defineRoute(endpoints.endOtherSessions, (context, { userId, sessionId }) =>
    endOtherSessions(context, userId, sessionId),
  ),
  defineRoute(endpoints.endSession, (context, { userId, sessionId, params }) =>
    endSession(context, { userId, sessionId }, params.id),
  ),
];
