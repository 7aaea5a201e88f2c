import type { ReactNode } from 'react';
import { myAccount } from '../../api/account';
import { useAction } from '../../hooks/useAction';
import { usePhone } from '../../hooks/usePhone';
import { useKnown } from '../../hooks/useServerData';
import { Button, type ButtonProps } from './Button';

// A mobile phone connects 112 in every country. These are the numbers that people there expect.
const FAMILIAR_NUMBERS: Record<string, string> = {
  US: '911',
  CA: '911',
  MX: '911',
  GB: '999',
  AU: '000',
  NZ: '111',
};

export const CallPoliceButton = (look: Pick<ButtonProps, 'kind' | 'inLine'>): ReactNode => {
  const call = useAction(usePhone().device.links.call);
  const number = FAMILIAR_NUMBERS[useKnown(myAccount).data?.regionCode ?? ''] ?? '112';
  return (
    <Button
      kind="outlined"
      icon="local-police"
      label={`Call ${number}`}
      onPress={() => call.run(number)}
      {...look}
    />
  );
};
