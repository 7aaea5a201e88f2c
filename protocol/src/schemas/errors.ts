import { z } from 'zod';

export const errorReplySchema = z.object({
  /** A sentence for a person. */
  error: z.string(),
  code: z.enum([
    'invalid',
    'signed_out',
    'wrong_code',
    'wrong_pin',
    'pin_locked',
    'not_found',
    'already_registered',
    'limit_reached',
    'alarm_open',
    'pressed_again',
    'conflict',
    'too_large',
    'too_many',
    'try_later',
  ]),
  /** A sentence for each bad field, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
