import { randomUUID } from 'node:crypto';
import { getField, pressButton, submitSignIn } from '../journeys/account-actions';
import { createUserWithPassword, signInDevice } from '../support/accounts';
import { createBooking } from '../support/bookings';
import { createUser } from '../support/users';
import { defineScreens } from './define-screens';

const challengeQuery = `challengeId=${randomUUID()}&contact=sam.rivera@example.com`;
const partialQuiz = [2, 4, 1, null, null, null, null, null];
const verifiedUser = {
  name: 'Александра Константиновна Рождественская-Иванова',
  idStatus: 'verified',
  confirmedSchool: 'Massachusetts Institute of Technology',
  lookingForRoommates: true,
};

const setUpFreshInstall = () => ({ user: null, path: '/', isFreshInstall: true });
const setUpSignedOut = (path) => () => ({ user: null, path });
const setUpSignedIn = (path, options?) => async (server) => ({
  user: await createUser(server, options),
  path,
});

const pressButtons =
  (...names) =>
  async (page) => {
    for (const name of names) await pressButton(page, name);
  };

defineScreens([
  { name: 'onboarding-places', setup: setUpFreshInstall },
  { name: 'onboarding-people', setup: setUpFreshInstall, steps: pressButtons('Next') },
  { name: 'onboarding-agreement', setup: setUpFreshInstall, steps: pressButtons('Next', 'Next') },
  { name: 'onboarding-protected', setup: setUpFreshInstall, steps: pressButtons('Skip') },
  {
    name: 'sign-in-refused',
    setup: setUpSignedOut('/sign-in'),
    steps: async (page) => {
      await submitSignIn(page, 'sam@example.com');
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'sign-up', setup: setUpSignedOut('/sign-up') },
  {
    name: 'verify',
    setup: setUpSignedOut(`/verify?${challengeQuery}`),
    steps: (page) => getField(page, 'Code').fill('482'),
  },
  { name: 'reset', setup: setUpSignedOut('/reset'), steps: pressButtons('Send code') },
  { name: 'reset-code', setup: setUpSignedOut(`/reset?${challengeQuery}`) },
  { name: 'profile-setup', setup: setUpSignedIn('/profile-setup', { name: '' }) },
  {
    name: 'profile',
    hasQueryStates: true,
    setup: setUpSignedIn('/profile', {
      quiz: partialQuiz,
      confirmedSchool: 'University of Michigan',
    }),
  },
  { name: 'profile-long-name', setup: setUpSignedIn('/profile', verifiedUser) },
  { name: 'edit-profile', setup: setUpSignedIn('/settings/profile', verifiedUser) },
  { name: 'quiz', setup: setUpSignedIn('/settings/quiz', { quiz: partialQuiz }) },
  { name: 'appearance', setup: setUpSignedIn('/settings/appearance') },
  { name: 'verification', setup: setUpSignedIn('/settings/verification') },
  { name: 'school-email', setup: setUpSignedIn('/settings/school-email') },
  { name: 'security', setup: setUpSignedIn('/settings/security') },
  { name: 'change-password', setup: setUpSignedIn('/settings/password') },
  { name: 'change-phone', setup: setUpSignedIn('/settings/contact/phone') },
  {
    name: 'country-picker',
    setup: setUpSignedIn('/settings/contact/phone'),
    steps: pressButtons(/^Country/),
  },
  {
    name: 'devices',
    hasQueryStates: true,
    setup: async (server) => {
      const { email, id, name } = await createUserWithPassword(server);
      await signInDevice(server, email, 'Pixel 9 · Android');
      const { token } = await signInDevice(server, email, 'iPhone 17 · iOS');
      return { user: { id, name, token }, path: '/settings/devices' };
    },
  },
  { name: 'delete-account', setup: setUpSignedIn('/settings/delete') },
  {
    name: 'delete-account-sheet',
    setup: setUpSignedIn('/settings/delete'),
    steps: pressButtons('Delete my account'),
  },
  {
    name: 'delete-account-blocked',
    setup: async (server) => ({
      user: (await createBooking(server)).tenant,
      path: '/settings/delete',
    }),
  },
]);
