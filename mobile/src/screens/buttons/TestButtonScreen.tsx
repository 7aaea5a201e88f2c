import { DURATIONS, SECOND, isolated } from '@earshot/protocol';
import { useState, type ReactNode } from 'react';
import { myButtons } from '../../api/buttons';
import { PhoneChecks } from '../../components/buttons/PhoneChecks';
import { BigMessage, type BigMessageProps } from '../../components/common/BigMessage';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Layout';
import { Waiting } from '../../components/common/Loading';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePhoneNow } from '../../hooks/useNow';
import { usePolled } from '../../hooks/useServerData';
import type { ScreenProps } from '../../types/navigation.types';

export const TestButtonScreen = ({ route, navigation }: ScreenProps<'TestButton'>): ReactNode => {
  const { data: buttons, isFetchedAfterMount, isError } = usePolled(myButtons, 3 * SECOND);
  const button = buttons?.find(({ id }) => id === route.params.id);
  const lastTestAt = button?.lastTestAt ?? null;
  const now = usePhoneNow();
  const [start, setStart] = useState<{ at: number; lastTestAt?: string | null }>({ at: now });
  // From a fresh answer, or a test made since the list was last fetched would pass for a new one.
  if (start.lastTestAt === undefined && isFetchedAfterMount && !isError)
    setStart({ ...start, lastTestAt });

  // Only the server's word counts, since that proves the whole way from the button.
  const isHeard =
    start.lastTestAt !== undefined && lastTestAt !== null && lastTestAt !== start.lastTestAt;
  const secondsLeft = Math.ceil((start.at + DURATIONS.broadcast - now) / SECOND);
  const waitingStage = secondsLeft > 0 ? 'listening' : 'silent';
  const stage = isHeard ? 'heard' : waitingStage;

  const name = isolated(button?.name ?? 'The button');
  const wording: Record<typeof stage, BigMessageProps> = {
    listening: {
      icon: 'touch-app',
      title: 'Tap the button 3 times, quickly',
      message:
        'That is a test press, and alerts nobody. Do not hold it: holding raises a real alarm.',
    },
    heard: {
      icon: 'check',
      tone: 'green',
      title: 'Heard just now',
      message: `${name} reached Earshot. Nobody was alerted.`,
    },
    silent: {
      icon: 'hearing-disabled',
      tone: 'amber',
      title: 'Nothing was heard',
      message:
        'Bring the button close to this phone and try again. If it stays silent, replace its battery.',
    },
  };
  useAnnouncement(wording[stage].title);

  const footer =
    stage === 'silent' ? (
      <Button label="Try again" onPress={() => setStart({ at: now, lastTestAt })} />
    ) : (
      isHeard && <Button label="Done" onPress={navigation.goBack} />
    );
  return (
    <ScreenFrame title="Test button" footer={footer}>
      <BigMessage {...wording[stage]}>
        {stage === 'listening' && (
          <Column centred>
            <Waiting label={`Waiting for a test press: ${secondsLeft} s`} />
          </Column>
        )}
      </BigMessage>
      <PhoneChecks key={start.at} />
    </ScreenFrame>
  );
};
