import { createListing, uploadPhoto } from '../support/listings';
import { createMatchedPair, createTeam, saveListingForAll } from '../support/teams';
import { createUser } from '../support/users';
import { defineScreens } from './define-screens';
import { openAsNewUser, openSheetWith } from './screen-fixtures';

const openTeam = (options?) => async (server) => {
  const { id, inviter } = await createTeam(server, options);
  return { user: inviter, path: `/team/${id}` };
};

async function openMatchedProfile(server) {
  const { inviter, invitee } = await createMatchedPair(server);
  await inviter.patch('/me', { quiz: [2, 2, 2, 2, 2, 2, 2, 2] });
  await invitee.patch('/me', { quiz: [2, 2, 3, 5, 1, 4, 2, 2] });
  return { user: inviter, path: `/person/${invitee.id}` };
}

defineScreens([
  { name: 'teams-empty', setup: openAsNewUser('/teams') },
  {
    name: 'teams',
    hasQueryStates: true,
    setup: async (server) => {
      const { invitee } = await createTeam(server, { isAccepted: false });
      return { user: invitee, path: '/teams' };
    },
  },
  {
    name: 'team',
    hasQueryStates: true,
    setup: async (server) => {
      const { id, inviter, invitee } = await createTeam(server);
      const provider = await createUser(server);
      for (const spotsTotal of [1, 3]) {
        const listing = await createListing(provider, {
          spotsTotal,
          photos: [await uploadPhoto(provider)],
        });
        await saveListingForAll([inviter, invitee], listing.id);
      }
      return { user: inviter, path: `/team/${id}` };
    },
  },
  { name: 'team-matched-profile', setup: openMatchedProfile },
  { name: 'team-invite-sheet', setup: openMatchedProfile, steps: openSheetWith('Team up') },
  { name: 'team-invited', setup: openTeam({ isAccepted: false }) },
  { name: 'team-empty', setup: openTeam() },
  { name: 'team-leave-sheet', setup: openTeam(), steps: openSheetWith('Leave team') },
  {
    name: 'team-listing',
    setup: async (server) => {
      const { id, inviter, invitee } = await createTeam(server);
      const listing = await createListing(await createUser(server), { spotsTotal: 2 });
      await saveListingForAll([inviter, invitee], listing.id);
      return { user: inviter, path: `/listing/${listing.id}?teamId=${id}` };
    },
  },
  {
    name: 'team-unmatch',
    setup: async (server) => {
      const { inviter, invitee } = await createTeam(server);
      return { user: inviter, path: `/person/${invitee.id}` };
    },
    async steps(page) {
      await page.getByRole('button', { name: 'Report or block' }).click();
      await page.getByRole('button', { name: 'Unmatch' }).waitFor();
    },
  },
]);
