import type { ReactNode } from 'react';
import type { Call } from '../../api/client';
import { useAction } from '../../hooks/useAction';
import { usePhone } from '../../hooks/usePhone';
import { Dialog } from './Dialog';

interface Props {
  title: string;
  message: string;
  label?: string;
  call: Call<void>;
  onClose(): void;
  onDeleted?(): void;
}

export const DeleteDialog = ({
  label = 'Delete',
  call,
  onClose,
  onDeleted = onClose,
  ...wording
}: Props): ReactNode => {
  const { server } = usePhone();
  const { run, isBusy } = useAction(() => server.send(call).then(onDeleted));
  return (
    <Dialog
      icon="delete"
      tone="red"
      {...wording}
      onClose={onClose}
      confirm={{ label, isBusy, onPress: run }}
    />
  );
};
