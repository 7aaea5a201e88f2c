import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../theme';
import { sentenceFor } from '../../utils/failures';
import { BigMessage } from './BigMessage';
import { Button } from './Button';
import { Hint } from './Hint';
import { Line, Middle } from './Layout';

export const Waiting = ({ label }: { label: string }): ReactNode => (
  <Line gap="s">
    <ActivityIndicator aria-hidden color={usePalette().primary} />
    <Hint>{label}</Hint>
  </Line>
);

interface Props {
  query: Pick<UseQueryResult, 'error'> & { refetch(): unknown };
}

/** Stands in for data that has not come: a spinner, or why not and a way to try again. */
export const Loading = ({ query }: Props): ReactNode =>
  query.error ? (
    <BigMessage
      icon="cloud-off"
      tone="grey"
      title="This did not load"
      message={sentenceFor(query.error)}
    >
      <Button kind="outlined" label="Try again" onPress={query.refetch} />
    </BigMessage>
  ) : (
    <Middle>
      <Waiting label="Loading…" />
    </Middle>
  );
