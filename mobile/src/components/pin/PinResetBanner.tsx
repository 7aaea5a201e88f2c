import { useState, type ReactNode } from 'react';
import { myAccount, stopPinReset } from '../../api/account';
import { usePhone } from '../../hooks/usePhone';
import { useKnown } from '../../hooks/useServerData';
import { dayAndTime } from '../../utils/times';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { PinSheet } from './PinSheet';

export const PinResetBanner = (): ReactNode => {
  const { server } = usePhone();
  const resetAt = useKnown(myAccount).data?.pinResetAt;
  const [isStopping, setStopping] = useState(false);
  if (!resetAt) return null;
  return (
    <Banner
      tone="amber"
      icon="lock-reset"
      title="Your PIN is being reset"
      message={`The new one works from ${dayAndTime(resetAt)}. If you did not ask for this, stop it.`}
    >
      <Button kind="outlined" label="Stop the reset" onPress={() => setStopping(true)} />
      {isStopping && (
        <PinSheet
          title="Stop the reset"
          message="Your present PIN stays as it is."
          onDone={pinHash => server.send(stopPinReset(pinHash))}
          onClose={() => setStopping(false)}
        />
      )}
    </Banner>
  );
};
