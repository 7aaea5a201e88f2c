import { countriesOfNumber, listOf, phoneNumberSchema } from '@earshot/protocol';
import { Refusal } from '../core/refusal';
import type { Settings } from '../core/settings';

/** Checked when a number is saved, so that no alarm is the first to find it cannot be texted. */
export const textableNumber = (
  { SMS_COUNTRIES }: Settings,
  typed: string,
  regionCode: string | null | undefined,
  field: string,
): string => {
  const { data: number, error } = phoneNumberSchema(regionCode).safeParse(typed);
  if (error)
    throw new Refusal('invalid', error.issues.map(issue => issue.message).join(' '), field);
  if (SMS_COUNTRIES && !countriesOfNumber(number).some(code => SMS_COUNTRIES.includes(code))) {
    const problem = `This service can text only phone numbers in ${listOf(SMS_COUNTRIES)}.`;
    throw new Refusal('invalid', problem, field);
  }
  return number;
};
