import { createMatchedPair, createTeam } from '../../../support/teams';
import type { TestServer } from '../../../support/test-server';
import {
  ANY_USER,
  BOTH_PARTIES,
  defineCase,
  ONE_PARTY,
  OWNER_ONLY,
  type RouteCases,
} from '../route-case';
import { defineOwnDataCase, preparePersonRequest } from '../scenarios';

async function prepareTeamRequest(server: TestServer, isAccepted = true) {
  const { id, inviter, invitee } = await createTeam(server, { isAccepted });
  return { caller: invitee, otherParty: inviter, id };
}

export const teamCases: RouteCases = {
  // A stranger has no match with the invitee.
  'POST /teams': defineCase({ signedOut: 401, stranger: 409 }, async (server) => {
    const { inviter, invitee } = await createMatchedPair(server);
    return { caller: inviter, body: { userId: invitee.id } };
  }),
  'GET /teams': defineOwnDataCase(),
  'GET /teams/:id': defineCase(BOTH_PARTIES, prepareTeamRequest),
  'GET /teams/:id/listings': defineCase(BOTH_PARTIES, prepareTeamRequest),
  'POST /teams/:id/accept': defineCase(ONE_PARTY, (server) => prepareTeamRequest(server, false)),
  'DELETE /teams/:id': defineCase({ ...OWNER_ONLY, otherParty: 204 }, prepareTeamRequest),
  'DELETE /people/:id/match': defineCase(ANY_USER, async (server) => {
    const { inviter, invitee } = await createMatchedPair(server);
    return { caller: inviter, id: invitee.id };
  }),
  'GET /people/:id/team': defineCase(ANY_USER, preparePersonRequest),
};
