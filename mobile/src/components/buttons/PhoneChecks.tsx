import { MINUTE, formatAccuracy } from '@earshot/protocol';
import { useEffect, useState, type ReactNode } from 'react';
import { myButtons } from '../../api/buttons';
import { useObstacles } from '../../hooks/useObstacles';
import { usePhone, useStatus } from '../../hooks/usePhone';
import { useKnown } from '../../hooks/useServerData';
import type { TimedFix } from '../../types/device.types';
import { Row } from '../common/Row';
import { RADIO_WORDING } from '../home/RelayRows';

interface CheckProps {
  title: string;
  /** Undefined while it is being checked. */
  isGood: boolean | undefined;
  detail: string;
}

const Check = ({ title, isGood, detail }: CheckProps): ReactNode =>
  isGood === undefined ? (
    <Row icon="more-horiz" tone="grey" title={title} detail="Checking…" />
  ) : (
    <Row
      icon={isGood ? 'check' : 'warning'}
      tone={isGood ? 'green' : 'amber'}
      title={title}
      detail={detail}
    />
  );

/** The phone's three parts in an alarm. The location that it finds is sent nowhere. */
export const PhoneChecks = (): ReactNode => {
  const { locator } = usePhone().device;
  const radio = useStatus('radio');
  const locationTrouble = useObstacles().location?.title;
  const { isFetchedAfterMount, isError } = useKnown(myButtons);
  const [fix, setFix] = useState<TimedFix | null>();
  useEffect(() => void locator.locate(MINUTE).then(setFix), [locator, locationTrouble]);
  const located = fix
    ? `Found, accuracy ${formatAccuracy(fix.accuracyM)}`
    : 'None could be found here';

  return (
    <>
      <Check
        title="Relay"
        isGood={radio === 'starting' ? undefined : radio === 'scanning'}
        detail={RADIO_WORDING[radio]}
      />
      <Check
        title="Location"
        isGood={!locationTrouble && (fix === undefined ? undefined : fix !== null)}
        detail={locationTrouble ?? located}
      />
      <Check
        title="Connection"
        isGood={isFetchedAfterMount ? !isError : undefined}
        detail={isError ? 'Earshot cannot be reached' : 'Earshot answers'}
      />
    </>
  );
};
