import { z } from 'zod';
import { countCharacters, normalizePastedText } from '../core';
import { codeRules } from './code-rules';

export const passwordRules = { minLength: 10, maxLength: 128 } as const;

/** A password that is compared with a stored one. It is never trimmed. */
export const existingPasswordSchema = z
  .string('Enter your password.')
  .normalize('NFC')
  .min(1, 'Enter your password.');

export const newPasswordSchema = z
  .string('Choose a password.')
  .normalize('NFC')
  .refine(
    (password) => countCharacters(password) >= passwordRules.minLength,
    `Use at least ${passwordRules.minLength} characters.`,
  )
  .refine(
    (password) => countCharacters(password) <= passwordRules.maxLength,
    `Use ${passwordRules.maxLength} characters or fewer.`,
  )
  .refine((password) => !password.includes('\0'), 'A password cannot hold a NUL character.')
  .meta(passwordRules);

const codeMessage = `Enter the ${codeRules.digitCount} digits of the code.`;

export const codeSchema = z
  .string(codeMessage)
  .overwrite((typed) => normalizePastedText(typed).replace(/[\s-]/g, ''))
  .length(codeRules.digitCount, codeMessage)
  .regex(/^\d*$/, codeMessage);
