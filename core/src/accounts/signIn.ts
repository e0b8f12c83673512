import * as z from 'zod';
import { english } from '../words';
import { profileSchema } from './profile';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z
  .string(english('rule.noEmail'))
  .trim()
  .toLowerCase()
  .max(254, english('rule.longEmail'))
  .check(z.email(english('rule.email')));

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeSentSchema = z.object({
  sent: z.literal(true),
  /** Only a demo or stand-in server shows the code. */
  demo_code: z.string().optional(),
});

export const codeAnswerSchema = z.object({
  email: emailSchema,
  code: z
    .string(english('rule.signInCode'))
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, english('rule.signInCode')),
});

export const sessionSchema = z.object({
  token: z.string(),
  profile: profileSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const accountFateSchema = z.object({ deleted: z.boolean() });
