import * as z from 'zod';
import { profileSchema } from './profile';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z
  .string('Enter your e-mail address')
  .trim()
  .toLowerCase()
  .max(254, 'That address is too long')
  .check(z.email('Enter an e-mail address such as name@example.org'));

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeSentSchema = z.object({
  sent: z.literal(true),
  /** Only a demo or stand-in server shows the code. */
  demo_code: z.string().optional(),
});

export const codeAnswerSchema = z.object({
  email: emailSchema,
  code: z
    .string('Enter the six digits of the code')
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the six digits of the code'),
});

export const sessionSchema = z.object({
  token: z.string(),
  profile: profileSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const accountFateSchema = z.object({ deleted: z.boolean() });
