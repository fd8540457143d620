import { createListing, uploadPhoto } from '../support/listings';
import { createTeam, saveListingForAll } from '../support/teams';
import { createUser } from '../support/users';
import { defineScreens } from './define-screens';
import { openAsNewUser } from './screen-fixtures';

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
