import type { Account } from '@earshot/protocol';
import { useState, type ReactNode } from 'react';
import { checkPin, removeDuressPin, savePin } from '../../api/account';
import type { Call } from '../../api/client';
import { usePhone } from '../../hooks/usePhone';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { showToast } from '../common/Toasts';
import { ForgottenPinSheet } from '../pin/ForgottenPinSheet';
import { PinResetBanner } from '../pin/PinResetBanner';
import { PinSheet } from '../pin/PinSheet';

interface PinTask {
  title: string;
  message: string;
  asksNew?: string;
  call(pinHash: string, currentPinHash?: string): Call<void>;
  done: string;
}

// Nothing here says whether a duress PIN is set, since whoever forces a cancel may look.
const TASKS = {
  change: {
    title: 'Change PIN',
    message: 'Your PIN cancels an alarm and guards your account.',
    asksNew: 'new PIN',
    call: (pinHash, currentPinHash) => savePin('pin', { pinHash, currentPinHash }),
    done: 'Your PIN was changed',
  },
  check: {
    title: 'Check my PIN',
    message: 'Make sure that you still know it.',
    call: checkPin,
    done: 'That PIN is right',
  },
  duress: {
    title: 'Duress PIN',
    message:
      'If someone forces you to cancel, type this one. The phone shows a cancel, but the alarm goes on and your contacts are warned.',
    asksNew: 'duress PIN',
    call: (pinHash, currentPinHash) => savePin('duress-pin', { pinHash, currentPinHash }),
    done: 'Your duress PIN was saved',
  },
  noDuress: {
    title: 'Use no duress PIN',
    message: 'If you have one, it stops working.',
    call: removeDuressPin,
    done: 'You have no duress PIN',
  },
} satisfies Record<string, PinTask>;

export const PinSection = ({ account }: { account: Account }): ReactNode => {
  const { server } = usePhone();
  const [task, setTask] = useState<PinTask | 'forgotten' | null>(null);
  const close = (): void => setTask(null);

  return (
    <Section title="PIN">
      <PinResetBanner />
      <Row icon="lock" title={TASKS.change.title} onPress={() => setTask(TASKS.change)} />
      <Row icon="verified-user" title={TASKS.check.title} onPress={() => setTask(TASKS.check)} />
      <Row
        icon="enhanced-encryption"
        title={TASKS.duress.title}
        detail="Optional"
        onPress={() => setTask(TASKS.duress)}
      />
      <Row icon="lock-reset" title="I forgot my PIN" onPress={() => setTask('forgotten')} />
      {task === 'forgotten' && <ForgottenPinSheet account={account} onClose={close} />}
      {task && task !== 'forgotten' && (
        <PinSheet
          {...task}
          onClose={close}
          onDone={(...hashes) =>
            server.send(task.call(...hashes)).then(() => showToast('green', task.done))
          }
        >
          {task === TASKS.duress && (
            <Button
              kind="plain"
              label={TASKS.noDuress.title}
              onPress={() => setTask(TASKS.noDuress)}
            />
          )}
        </PinSheet>
      )}
    </Section>
  );
};
