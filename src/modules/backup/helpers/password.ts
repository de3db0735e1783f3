import {z} from 'zod';
import {MAX_LINE_LENGTH} from '@helpers/formSchemas';
import {backupStrings} from '@locales/backup';
import {commonStrings} from '@locales/common';

/** Zip derives its key in only 1,000 PBKDF2 rounds, so the length must do the work. */
export const MIN_PASSWORD_LENGTH = 12;

export const newPasswordSchema = z
  .object({
    password: z
      .string()
      .max(MAX_LINE_LENGTH, commonStrings.textTooLong(MAX_LINE_LENGTH))
      .refine(
        password => password.trim().length >= MIN_PASSWORD_LENGTH,
        backupStrings.export.passwordTooShort(MIN_PASSWORD_LENGTH),
      ),
    repeatedPassword: z.string(),
  })
  .refine(({password, repeatedPassword}) => password === repeatedPassword, {
    path: ['repeatedPassword'],
    message: backupStrings.export.passwordMismatch,
  });

export const existingPasswordSchema = z.object({
  password: z.string().min(1, backupStrings.restore.passwordRequired),
});
