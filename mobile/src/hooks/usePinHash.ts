import { hashSync } from 'bcryptjs';
import { myAccount } from '../api/account';
import { CallFailure } from '../api/client';
import { useKnown } from './useServerData';

/** The PIN itself never leaves the screen that it was typed on. */
export const usePinHash = (): ((pin: string) => string) => {
  const salt = useKnown(myAccount).data?.pinSalt;
  return pin => {
    if (!salt) throw new CallFailure();
    return hashSync(pin, salt);
  };
};
