import { repeatedNumberProblem, type PersonInput } from '@earshot/protocol';
import type { Owner } from '../account/ownerTurn';
import { Refusal } from '../core/refusal';
import type { Settings } from '../core/settings';
import { textableNumber } from '../sms/textableNumber';

/** The number to store for a contact or watcher, which none of `others` may have already. */
export const numberFor = (
  settings: Settings,
  owner: Owner,
  typed: string,
  others: PersonInput[],
  field = 'phoneE164',
): string => {
  const number = textableNumber(settings, typed, owner.regionCode, field);
  const problem = repeatedNumberProblem(number, others);
  if (problem) throw new Refusal('conflict', problem, field);
  return number;
};
