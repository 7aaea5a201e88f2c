import { useMutation } from '@tanstack/react-query';
import { showToast } from '../components/common/Toasts';
import { sentenceFor } from '../utils/failures';

interface Action<Input> {
  run(input: Input): void;
  isBusy: boolean;
}

/** For a tap that can fail and has no form to show the failure in. */
export const useAction = <Input = void>(act: (input: Input) => Promise<unknown>): Action<Input> => {
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => act(input),
    onError: failure => showToast('red', 'That did not work', sentenceFor(failure)),
  });
  return { run: input => mutate(input), isBusy: isPending };
};
