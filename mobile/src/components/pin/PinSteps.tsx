import { useState, type ReactNode } from 'react';
import { usePinHash } from '../../hooks/usePinHash';
import { sentenceFor } from '../../utils/failures';
import { PinPad } from './PinPad';

export interface PinStepsProps {
  /** False when there is no PIN yet, or it has been forgotten. */
  asksCurrent?: boolean;
  /** What a new PIN, typed twice, is called. */
  asksNew?: string;
  /** Gets the last PIN typed and, after a change, the current one. A rejection starts over. */
  onDone(pinHash: string, currentPinHash?: string): Promise<unknown>;
}

export const PinSteps = ({ asksCurrent = true, asksNew, onDone }: PinStepsProps): ReactNode => {
  const hash = usePinHash();
  const [typed, setTyped] = useState<string[]>([]);
  const [problem, setProblem] = useState<string | null>(null);
  const prompts = [
    ...(asksCurrent ? ['Enter your PIN'] : []),
    ...(asksNew ? [`Choose a ${asksNew}`, `Enter the ${asksNew} again`] : []),
  ];

  const startOver = (sentence: string): void => {
    setTyped([]);
    setProblem(prompts.length > 1 ? `${sentence} ${prompts[0]}.` : sentence);
  };

  const enter = async (pin: string): Promise<void> => {
    if (typed.length === prompts.length) return;
    setProblem(null);
    setTyped([...typed, pin]);
    if (typed.length + 1 < prompts.length) return;
    if (asksNew && pin !== typed.at(-1)) return startOver('Those did not match.');
    await onDone(hash(pin), asksCurrent && typed[0] ? hash(typed[0]) : undefined);
  };

  return (
    <PinPad
      prompt={prompts[typed.length] ?? 'Checking…'}
      problem={problem}
      onEntered={pin => void enter(pin).catch(failure => startOver(sentenceFor(failure)))}
    />
  );
};
