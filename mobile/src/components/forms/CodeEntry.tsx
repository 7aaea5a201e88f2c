import { LIMITS } from '@earshot/protocol';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { sentenceFor } from '../../utils/failures';
import { Problem } from '../common/Hint';
import { Column } from '../common/Layout';
import { Waiting } from '../common/Loading';
import { DigitCells } from './DigitCells';

/** The cells for a mailed or texted code, which is checked as soon as it is whole. */
export const CodeEntry = ({ check }: { check(code: string): Promise<void> }): ReactNode => {
  const [digits, setDigits] = useState('');
  const { mutate, isPending, error } = useMutation({
    mutationFn: (code: string) => check(code),
    onError: () => setDigits(''),
  });

  const type = (code: string): void => {
    if (isPending) return;
    setDigits(code);
    if (code.length === LIMITS.signInCodeDigits) mutate(code);
  };

  return (
    <Column gap="s">
      <DigitCells label="Code" count={LIMITS.signInCodeDigits} digits={digits} onChange={type} />
      <Column centred>
        {isPending && <Waiting label="Checking…" />}
        <Problem centred text={error && sentenceFor(error)} />
      </Column>
    </Column>
  );
};
