import { createUser } from '../support/users';
import { defineScreens } from './define-screens';
import { openAsNewUser } from './screen-fixtures';

defineScreens([
  { name: 'identity-consent', setup: openAsNewUser('/identity') },
  {
    name: 'identity-unfinished',
    setup: async (server) => {
      const user = await createUser(server);
      await server.planNext('identity', 'approval');
      await user.post('/identity/start');
      return { user, path: '/payouts' };
    },
  },
]);
