import type { CallableName, CallablePayload, CallableReply } from '@tallybay/domain';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { callFunction } from '@/services/callable.service';
import { showErrorToast } from '@/utils/feedback';

/** A change that needs a connection. A failure is shown in a toast, and is never retried later. */
export function useCallable<Name extends CallableName>(
  name: Name,
  onSuccess?: (reply: CallableReply<Name>) => void,
): UseMutationResult<CallableReply<Name>, unknown, CallablePayload<Name>> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (payload: CallablePayload<Name>) => callFunction(name, payload),
    onError: showErrorToast,
    onSuccess(reply) {
      void queryClient.invalidateQueries();
      onSuccess?.(reply);
    },
  });
}
