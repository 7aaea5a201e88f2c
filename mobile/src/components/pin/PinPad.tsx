import { LIMITS } from '@earshot/protocol';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { Problem } from '../common/Hint';
import { Column } from '../common/Layout';
import { DigitCells } from '../forms/DigitCells';
import { Keypad } from './Keypad';

interface Props {
  prompt: string;
  problem?: string | null;
  onEntered(pin: string): void;
  onTyping?(): void;
}

export const PinPad = ({ prompt, problem, onEntered, onTyping }: Props): ReactNode => {
  const [digits, setDigits] = useState('');
  useAnnouncement(prompt);

  const report = useEffectEvent((pin: string) => {
    onTyping?.();
    if (pin.length < LIMITS.pinDigits) return;
    setDigits('');
    onEntered(pin.slice(0, LIMITS.pinDigits));
  });
  useEffect(() => {
    if (digits) report(digits);
  }, [digits]);

  return (
    <Column gap="s">
      {problem && !digits ? (
        <Problem centred text={problem} />
      ) : (
        <AppText variant="label" centred>
          {prompt}
        </AppText>
      )}
      <DigitCells
        label="PIN"
        count={LIMITS.pinDigits}
        digits={digits}
        onChange={setDigits}
        secureTextEntry
        autoComplete="off"
        showSoftInputOnFocus={false}
      />
      <Keypad edit={setDigits} />
    </Column>
  );
};
