import { randomUUID } from 'node:crypto';
import {
  fillPhoneAndPassword,
  getField,
  pressButton,
  submitSignIn,
  submitSignUp,
} from '../journeys/account-actions';
import {
  createUserWithPassword,
  generateEmail,
  generatePhone,
  requestCode,
  signInDevice,
} from '../support/accounts';
import { createBooking } from '../support/bookings';
import { createUser } from '../support/users';
import { defineScreens } from './define-screens';
import { LONG_NAME, openAsNewUser } from './screen-fixtures';

const challengeQuery = `challengeId=${randomUUID()}&contact=sam.rivera@example.com`;
const partialQuiz = [2, 4, 1, null, null, null, null, null];
const verifiedUser = {
  name: LONG_NAME,
  idStatus: 'verified',
  confirmedSchool: 'Massachusetts Institute of Technology',
  lookingForRoommates: true,
};

const setUpFreshInstall = () => ({ user: null, path: '/', isFreshInstall: true });
const setUpSignedOut = (path) => () => ({ user: null, path });

const pressButtons =
  (...names) =>
  async (page) => {
    for (const name of names) await pressButton(page, name);
  };

const openProfileSetup = openAsNewUser('/profile-setup', { name: '' });

async function submitName(page) {
  await getField(page, 'Full name').fill('Ana Silva');
  await pressButton(page, 'Continue');
  await page.getByRole('button', { name: 'Next' }).waitFor();
}

async function openDevices(server) {
  const { email, id, name } = await createUserWithPassword(server);
  await signInDevice(server, email, 'Pixel 9 · Android');
  const { token } = await signInDevice(server, email, 'iPhone 17 · iOS');
  return { user: { id, name, token }, path: '/settings/devices' };
}

defineScreens([
  { name: 'onboarding-places', setup: setUpFreshInstall },
  { name: 'onboarding-people', setup: setUpFreshInstall, steps: pressButtons('Next') },
  { name: 'onboarding-agreement', setup: setUpFreshInstall, steps: pressButtons('Next', 'Next') },
  { name: 'onboarding-protected', setup: setUpFreshInstall, steps: pressButtons('Skip') },
  {
    name: 'sign-in-phone',
    setup: setUpSignedOut('/sign-in'),
    steps: (page) => page.getByRole('tab', { name: 'Phone' }).click(),
  },
  {
    name: 'sign-in-refused',
    setup: setUpSignedOut('/sign-in'),
    steps: async (page) => {
      await submitSignIn(page, 'sam@example.com');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'sign-in-after-remote-sign-out',
    setup: async (server) => {
      const user = await createUserWithPassword(server);
      await (await signInDevice(server, user.email)).delete('/me/sessions');
      return { user, path: '/profile' };
    },
    steps: (page) => page.getByText('You were signed out').waitFor(),
  },
  { name: 'sign-up', setup: setUpSignedOut('/sign-up') },
  {
    name: 'verify',
    setup: setUpSignedOut(`/verify?${challengeQuery}`),
    steps: (page) => getField(page, 'Code').fill('482'),
  },
  {
    name: 'verify-refused',
    setup: setUpSignedOut('/sign-up'),
    async steps(page) {
      await fillPhoneAndPassword(page, '+15005550009');
      await pressButton(page, 'Send code');
      await page.getByRole('button', { name: 'Change the number' }).waitFor();
    },
  },
  { name: 'reset', setup: setUpSignedOut('/reset'), steps: pressButtons('Send code') },
  {
    name: 'sign-up-code-sent',
    setup: setUpSignedOut('/sign-in'),
    async steps(page) {
      await submitSignUp(page, 'zoe.chen@example.com');
      await getField(page, 'Code').waitFor();
      await pressButton(page, 'Back');
      await page.getByRole('button', { name: 'Enter the code' }).waitFor();
    },
  },
  { name: 'reset-code', setup: setUpSignedOut(`/reset?${challengeQuery}`) },
  { name: 'profile-setup', setup: openProfileSetup },
  { name: 'profile-setup-quiz', setup: openProfileSetup, steps: submitName },
  {
    name: 'profile-setup-plans',
    setup: openProfileSetup,
    async steps(page) {
      await submitName(page);
      await pressButton(page, 'Next');
      await page.getByRole('button', { name: 'Skip for now' }).waitFor();
    },
  },
  {
    name: 'profile',
    hasQueryStates: true,
    setup: openAsNewUser('/profile', {
      quiz: partialQuiz,
      confirmedSchool: 'University of Michigan',
    }),
  },
  { name: 'profile-long-name', setup: openAsNewUser('/profile', verifiedUser) },
  { name: 'edit-profile', setup: openAsNewUser('/settings/profile', verifiedUser) },
  {
    name: 'edit-profile-discard',
    setup: openAsNewUser('/profile'),
    async steps(page) {
      await pressButton(page, 'Edit profile');
      await getField(page, 'Full name').fill('Ana Silva');
      await pressButton(page, 'Back');
    },
  },
  { name: 'sign-out', setup: openAsNewUser('/profile'), steps: pressButtons('Sign out') },
  { name: 'quiz', setup: openAsNewUser('/settings/quiz', { quiz: partialQuiz }) },
  {
    name: 'quiz-privacy',
    setup: openAsNewUser('/settings/quiz', { quiz: partialQuiz }),
    steps: (page) => page.getByRole('switch').click(),
  },
  {
    name: 'quiz-change-limit',
    setup: async (server) => {
      const user = await createUser(server);
      for (const answer of [1, 2, 3, 4]) await user.patch('/me', { quiz: Array(8).fill(answer) });
      return { user, path: '/settings/quiz' };
    },
  },
  { name: 'appearance', setup: openAsNewUser('/settings/appearance') },
  { name: 'verification', setup: openAsNewUser('/settings/verification') },
  { name: 'school-email', setup: openAsNewUser('/settings/school-email') },
  {
    name: 'school-email-unknown',
    setup: openAsNewUser('/settings/school-email'),
    steps: async (page) => {
      await getField(page, 'School email').fill('sam@college.example');
      await pressButton(page, 'Send code');
      await page.getByRole('button', { name: 'Tell support' }).waitFor();
    },
  },
  {
    name: 'school-email-remove',
    setup: async (server) => {
      const user = await createUserWithPassword(server);
      const answer = await requestCode(
        server,
        '/me/school-email',
        { email: generateEmail('osu.edu') },
        user,
      );
      await user.post('/me/school-email/verify', answer);
      return { user, path: '/settings/verification' };
    },
    steps: pressButtons('Remove school email'),
  },
  { name: 'security', setup: openAsNewUser('/settings/security') },
  {
    name: 'security-remove-contact',
    setup: async (server) => ({
      user: await createUserWithPassword(server, { phone: generatePhone() }),
      path: '/settings/security',
    }),
    steps: pressButtons('Remove email'),
  },
  { name: 'change-password', setup: openAsNewUser('/settings/password') },
  { name: 'change-email', setup: openAsNewUser('/settings/contact/email') },
  { name: 'change-phone', setup: openAsNewUser('/settings/contact/phone') },
  {
    name: 'country-picker',
    setup: openAsNewUser('/settings/contact/phone'),
    steps: pressButtons(/^Country/),
  },
  { name: 'devices', hasQueryStates: true, setup: openDevices },
  {
    name: 'devices-sign-out',
    setup: openDevices,
    steps: pressButtons('Sign out all other devices'),
  },
  { name: 'delete-account', setup: openAsNewUser('/settings/delete') },
  {
    name: 'delete-account-sheet',
    setup: openAsNewUser('/settings/delete'),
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
