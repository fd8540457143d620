import { buildQuiz, swipePerson } from '../support/discovery';
import { createUser } from '../support/users';
import { openTab } from './app-actions';
import { applyFilters, getTopCard, openFilters, pressDeckButton } from './deck-actions';
import { expect, test } from './fixtures';
import { expectToast } from './toasts';

function createSeeker(server, name, options = {}) {
  return createUser(server, { name, lookingForRoommates: true, ...options });
}

test('acceptance 7: quizzes that differ by 1 on every answer score 75', async ({
  server,
  openApp,
}) => {
  await createSeeker(server, 'Priya Nair', { quiz: [2, 1, 4, 5, 4, 3, 2, 3] });
  const page = await openApp(
    await createSeeker(server, 'Ana Silva', { quiz: [1, 2, 3, 4, 5, 4, 3, 2] }),
  );

  await openTab(page, 'People');
  await expect(getTopCard(page)).toContainText('Priya Nair');
  await expect(getTopCard(page).getByLabel('Compatibility')).toHaveText('75');
});

test('a budget filter leaves the person without a budget or a score', async ({
  server,
  openApp,
}) => {
  const priya = await createSeeker(server, 'Priya Nair', { quiz: buildQuiz(3) });
  await priya.patch('/me', { roommateBudgetCents: 1500_00 });
  await createSeeker(server, 'Luis Ortega');
  const page = await openApp(
    await createSeeker(server, 'Ana Silva', { quiz: buildQuiz(3) }),
    '/people',
  );

  const sheet = await openFilters(page);
  await sheet.getByRole('textbox', { name: 'Highest budget' }).fill('1,000');
  await applyFilters(page, 'Show people');
  await expect(getTopCard(page)).toContainText('Luis Ortega');
  await expect(getTopCard(page).getByLabel('Compatibility')).toHaveText('—');
});

test('a like returned on a public profile makes a match that opens the chat', async ({
  server,
  openApp,
}) => {
  const ana = await createSeeker(server, 'Ana Silva');
  await swipePerson(await createSeeker(server, 'Priya Nair'), ana);
  const page = await openApp(ana, '/people');

  await getTopCard(page).click();
  await expect(page.getByRole('heading', { name: 'Priya Nair' })).toBeVisible();
  await pressDeckButton(page, 'Like');
  await page.getByRole('dialog').getByRole('button', { name: 'Say hello' }).click();
  await expect(page).toHaveURL(/\/chat\//);
});

test('topics show on a card once its owner turns them on', async ({ server, openApp }) => {
  const seeker = { quiz: Array(8).fill(3), lookingForRoommates: true };
  const owner = await createUser(server, seeker);
  const viewerPage = await openApp(await createUser(server, seeker), `/person/${owner.id}`);
  await expect(viewerPage.getByText('If you match, you’ll both see')).toBeVisible();

  const ownerPage = await openApp(owner, '/settings/quiz');
  await ownerPage.getByRole('switch', { name: 'Show my answers on my card' }).click();
  await ownerPage.getByRole('button', { name: 'Save' }).click();
  await expectToast(ownerPage, 'Answers saved');

  await viewerPage.goto('/app/people');
  await expect(viewerPage.getByText('Agree on every topic')).toBeVisible();
});
