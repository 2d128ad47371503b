import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showErrorToast } from '../components/ui/toast';

/** A mutation for a button. A failure shows a toast whose Retry runs `action` again with the same input. */
export function useAction<Input = void>(
  action: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const mutation = useMutation({
    mutationFn: (input: Input) => action(input),
    onError: (error, input): void => showErrorToast(error, () => mutation.mutate(input)),
  });
  return mutation;
}
