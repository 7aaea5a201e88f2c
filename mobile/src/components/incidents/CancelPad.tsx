import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction';
import { usePhone, useStatus } from '../../hooks/usePhone';
import { usePinHash } from '../../hooks/usePinHash';
import type { AlarmRef } from '../../services/alarms/ownAlarmService';
import { PinPad } from '../pin/PinPad';

export const CancelPad = ({
  alarm,
  onTyping,
}: {
  alarm: AlarmRef;
  onTyping(): void;
}): ReactNode => {
  const { ownAlarms, stores } = usePhone();
  const hash = usePinHash();
  const cancel = useAction(async (pin: string) => ownAlarms.cancel(alarm, hash(pin)));
  const isWaiting = useStore(stores.queue, ({ items }) => items.some(({ kind }) => kind === 'pin'));
  const waiting = useStatus('isOnline')
    ? 'Checking your PIN…'
    : 'Not cancelled yet. Your PIN is checked when the connection returns.';
  return (
    <PinPad
      prompt={isWaiting ? waiting : 'Enter your PIN to cancel'}
      problem={useStatus('pinProblem')}
      onEntered={cancel.run}
      onTyping={onTyping}
    />
  );
};
