import { normaliseEmail } from '@veilogg/domain/format';
import { LANGUAGES } from '@veilogg/domain/records';
import { checkEmail, LIMITS } from '@veilogg/domain/validation';
import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/field.schemas';

export const emailSchema = z
  .string()
  .overwrite(normaliseEmail)
  .refine((email) => checkEmail(email) === null, 'Expected one e-mail address');

export const passwordSchema = createTextSchema(LIMITS.maxPasswordLength);
export const newPasswordSchema = passwordSchema.min(LIMITS.minPasswordLength);

export const codeSchema = z
  .string()
  .overwrite((code) => code.replaceAll(/\s/g, ''))
  .regex(/^\d{6}$/, 'Expected six digits');

export const languageSchema = z
  .enum(LANGUAGES)
  .optional()
  .meta({ description: 'The language of the mail; nb if omitted.' });

export const accountSchema = z
  .strictObject({
    id: idSchema,
    email: z.string(),
    isEmailVerified: z.boolean(),
    hasPassword: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Account' });

export type Account = z.output<typeof accountSchema>;

export const signInSchema = z.strictObject({ token: z.string(), account: accountSchema }).meta({ id: 'SignIn' });

export type SignIn = z.output<typeof signInSchema>;
