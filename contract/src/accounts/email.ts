import { z } from 'zod';
import { normalizePastedText } from '../core';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string('Enter an email address.')
  .overwrite((typed) => normalizePastedText(typed).replace(/[‘’ʼ]/g, "'"))
  .toLowerCase()
  .min(1, { error: 'Enter an email address.', abort: true })
  .max(MAX_EMAIL_LENGTH, { error: 'That email address is too long.', abort: true })
  .check(z.email('Enter a full email address, such as sam@example.com.'));
