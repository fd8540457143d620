import { defineScreens } from './define-screens';

defineScreens([{ name: 'not-found', setup: () => ({ user: null, path: '/no-such-page' }) }]);
