import { codeRules } from '@semestay/contract/accounts';
import type { ChallengePurpose } from '../../../queries/challenges';
import type { ContactMessage } from '../../alerts/delivery';

const actionsByPurpose: Record<ChallengePurpose, string> = {
  sign_up: 'create your account',
  password_reset: 'reset your password',
  contact_change: 'add this contact to your account',
  school_email: 'confirm your school email',
};

export function buildCodeMessage(purpose: ChallengePurpose, code: string): ContactMessage {
  const action = actionsByPurpose[purpose];
  return {
    subject: `Your Semestay code to ${action}`,
    text:
      `${code} is your Semestay code to ${action}. It lasts ${codeRules.lifetimeMinutes} minutes. ` +
      'Never share it. Not you? Ignore this message.',
  };
}

/** Sent in place of a code, so that only the contact's owner learns that it has an account. */
export const existingAccountMessage: ContactMessage = {
  subject: 'You already have a Semestay account',
  text:
    'Someone tried to register this contact, but it already has a Semestay account. ' +
    'If it was you, sign in or use "Forgot password". Nothing has changed.',
};
