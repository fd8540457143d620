export interface SignedInUser {
  id: string;
  name: string;
  token: string;
}

/** The localStorage of a device that has seen onboarding, signed in as `user` or signed out. */
export function buildLocalStorage(user: SignedInUser | null, onboardedAt: string) {
  const state = { onboardedAt, userId: user?.id ?? null, hasProfile: Boolean(user?.name) };
  const session = { name: 'semestay.session', value: JSON.stringify({ state, version: 1 }) };
  return user ? [session, { name: 'semestay.token', value: user.token }] : [session];
}
