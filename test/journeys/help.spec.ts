import { createUser } from '../support/users';
import { pressButton } from './account-actions';
import { expect, test } from './fixtures';

test('Help, Terms and Privacy open from sign-in, sign-up and Profile', async ({
  server,
  openApp,
}) => {
  for (const [user, path, title] of [
    [null, '/sign-in', 'Privacy'],
    [null, '/sign-up', 'Terms'],
    [await createUser(server), '/profile', 'Help'],
  ] as const) {
    const page = await openApp(user, path);
    const pendingTab = page.context().waitForEvent('page');
    await pressButton(page, title);
    await expect((await pendingTab).getByRole('heading', { level: 1 })).toHaveText(title);
  }
});
