import { z } from 'zod';
import { accountSchema, signInCodeSchema } from './account';
import { nameSchema, regionCodeSchema, typedPhoneSchema, typedText } from './fields';

export const emailSchema = typedText('Enter your email address.')
  .overwrite(typed => typed.replace(/[\s\u200B-\u200F\u202A-\u202E]/g, '').toLowerCase())
  .refine(
    email => email.length <= 254 && /@.+\./.test(email) && z.regexes.html5Email.test(email),
    'Enter an email address, such as name@example.com.',
  );

export const signInRequestSchema = z.object({
  email: emailSchema.optional(),
  phone: typedPhoneSchema.optional(),
  /** For reading a national phone number. */
  regionCode: regionCodeSchema.optional().catch(undefined),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const signInProofSchema = signInRequestSchema.extend({
  code: signInCodeSchema.optional(),
  linkToken: typedText('The link is incomplete.').trim().optional(),
  deviceId: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .optional()
    .catch(undefined),
  deviceName: nameSchema('device name').optional().catch(undefined),
});
export type SignInProof = z.infer<typeof signInProofSchema>;

export const signedInSchema = z.object({ token: z.string(), user: accountSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
