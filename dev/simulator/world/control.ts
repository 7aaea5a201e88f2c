import { z } from 'zod';
import type { PhoneId } from './cast';
import type { ClockSetting } from './simulatedClock';

// What the simulator's page and the dev server say to each other.

export const SIMULATOR_PATH = '/simulator/';
export const CONTROL_PATH = '/simulator/control';
export const REPLY_SECRET = 'replies-in-the-simulator';

export const TEXT_OUTCOMES = ['queued', 'sent', 'delivered', 'failed'] as const;
type TextOutcome = (typeof TEXT_OUTCOMES)[number];

export const controlSchema = z
  .object({
    textOutcome: z.enum(TEXT_OUTCOMES),
    skipMs: z.number().min(0),
    isPaused: z.boolean(),
    startOver: z.boolean(),
  })
  .partial();
export type Control = z.infer<typeof controlSchema>;

export interface ControlState {
  /** Changes when the data is made afresh. */
  runId: string;
  tokens: Partial<Record<PhoneId, string>>;
  clock: ClockSetting;
  textOutcome: TextOutcome;
  texts: { to: string; text: string; at: number; outcome?: TextOutcome }[];
  mails: { to: string; text: string; at: number }[];
}
