import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import { PinSteps, type PinStepsProps } from './PinSteps';

export interface PinSheetProps extends PinStepsProps {
  title: string;
  message: string;
  /** Also called once `onDone` has succeeded. */
  onClose(): void;
  children?: ReactNode;
}

export const PinSheet = ({
  title,
  message,
  onClose,
  onDone,
  children,
  ...steps
}: PinSheetProps): ReactNode => (
  <Sheet title={title} onClose={onClose}>
    <AppText ink="muted">{message}</AppText>
    <PinSteps key={title} {...steps} onDone={(...hashes) => onDone(...hashes).then(onClose)} />
    {children}
  </Sheet>
);
