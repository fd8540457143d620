import {
  advanceClock,
  createUserWithPassword,
  generateEmail,
  generatePhone,
  NEW_PASSWORD,
  requestCode,
  signInDevice,
  TEST_PASSWORD,
} from '../../../support/accounts';
import type { TestServer } from '../../../support/test-server';
import { createUser } from '../../../support/users';
import { ANY_USER, defineCase, OWNER_ONLY, PUBLIC, type RouteCases } from '../route-case';
import { defineOwnDataCase } from '../scenarios';

/** A stranger lacks the password, and a challenge belongs to the account that requested it. */
const NEEDS_SECRET = { signedOut: 401, stranger: 400 } as const;

const buildSignUp = () => ({ email: generateEmail(), password: TEST_PASSWORD });
const buildSchoolEmail = () => ({ email: generateEmail('umich.edu') });

function defineAuthCase(buildBody: (server: TestServer) => Promise<Record<string, unknown>>) {
  return defineCase(PUBLIC, async (server) => ({
    caller: server.api,
    body: await buildBody(server),
  }));
}

function definePasswordCase(buildBody: () => Record<string, unknown>) {
  return defineCase(NEEDS_SECRET, async (server) => ({
    caller: await createUserWithPassword(server),
    body: buildBody(),
  }));
}

function defineCodeCase(requestPath: string, buildRequest: () => { email: string }) {
  return defineCase(NEEDS_SECRET, async (server) => {
    const caller = await createUserWithPassword(server);
    return { caller, body: await requestCode(server, requestPath, buildRequest(), caller) };
  });
}

export const accountCases: RouteCases = {
  'POST /auth/signup': defineAuthCase(async () => buildSignUp()),
  'POST /auth/verify': defineAuthCase((server) =>
    requestCode(server, '/auth/signup', buildSignUp()),
  ),
  'POST /auth/resend': defineAuthCase(async (server) => {
    const { challengeId } = await server.api.post('/auth/signup', buildSignUp());
    await advanceClock(server, 61);
    return { challengeId };
  }),
  'GET /auth/delivery': defineCase(PUBLIC, async (server) => ({
    caller: server.api,
    query: await server.api.post('/auth/signup', buildSignUp()),
  })),
  'POST /auth/login': defineAuthCase(async (server) => {
    const { email } = await createUserWithPassword(server);
    return { email, password: TEST_PASSWORD };
  }),
  'POST /auth/reset/request': defineAuthCase(async () => ({ email: generateEmail() })),
  'POST /auth/reset/confirm': defineAuthCase(async (server) => {
    const { email } = await createUser(server);
    return {
      ...(await requestCode(server, '/auth/reset/request', { email })),
      password: NEW_PASSWORD,
    };
  }),
  'POST /auth/logout': defineOwnDataCase(),
  'GET /me': defineOwnDataCase(),
  'PATCH /me': defineOwnDataCase({ body: { bio: 'Hello' } }),
  'DELETE /me': definePasswordCase(() => ({ password: TEST_PASSWORD })),
  'GET /me/deletion-blockers': defineOwnDataCase(),
  'GET /me/export': defineOwnDataCase(),
  'POST /me/password': definePasswordCase(() => ({
    currentPassword: TEST_PASSWORD,
    newPassword: NEW_PASSWORD,
  })),
  'POST /me/contact': definePasswordCase(buildSignUp),
  'POST /me/contact/verify': defineCodeCase('/me/contact', buildSignUp),
  'DELETE /me/contact': defineCase(NEEDS_SECRET, async (server) => ({
    caller: await createUserWithPassword(server, { phone: generatePhone() }),
    body: { kind: 'phone', password: TEST_PASSWORD },
  })),
  'DELETE /me/school-email': defineOwnDataCase(),
  'POST /me/school-email': defineCase(ANY_USER, async (server) => ({
    caller: await createUser(server),
    body: buildSchoolEmail(),
  })),
  'POST /me/school-email/verify': defineCodeCase('/me/school-email', buildSchoolEmail),
  'GET /me/sessions': defineOwnDataCase(),
  'DELETE /me/sessions': defineOwnDataCase(),
  'DELETE /me/sessions/:id': defineCase(OWNER_ONLY, async (server) => {
    const caller = await createUserWithPassword(server);
    await signInDevice(server, caller.email);
    const { items } = await caller.get('/me/sessions');
    return { caller, id: items.find((session) => !session.isCurrent).id };
  }),
};
