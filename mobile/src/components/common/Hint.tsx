import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

export const Hint = ({
  children,
  centred,
}: {
  children: ReactNode;
  centred?: boolean;
}): ReactNode => (
  <AppText variant="secondary" ink="muted" centred={centred}>
    {children}
  </AppText>
);

export const Problem = ({
  text,
  centred,
}: {
  text?: string | null;
  centred?: boolean;
}): ReactNode => {
  useAnnouncement(text);
  return text ? (
    <AppText variant="label" ink="red" role="alert" centred={centred}>
      {text}
    </AppText>
  ) : null;
};
