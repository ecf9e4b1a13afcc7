import { hashKey, useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { isClientError } from '@/services/api/apiError';

type IdempotentMutationOptions<Data, Variables> = Omit<UseMutationOptions<Data, Error, Variables>, 'mutationFn'> & {
  /** Pass `requestOptions` as the last argument of the generated function. */
  mutationFn: (variables: Variables, requestOptions: AxiosRequestConfig) => Promise<Data>;
};

/**
 * `useMutation` for writes that move money, seats or Mino. While the outcome of a request is unknown (no response or
 * a 5xx), equal variables reuse its `Idempotency-Key`, so the server applies a retry at most once.
 */
export function useIdempotentMutation<Data, Variables = void>({
  mutationFn,
  ...options
}: IdempotentMutationOptions<Data, Variables>): UseMutationResult<Data, Error, Variables> {
  const unresolvedKeys = useRef(new Map<string, string>());

  return useMutation({
    ...options,
    mutationFn: async (variables) => {
      const variablesHash = hashKey([variables]);
      const idempotencyKey = unresolvedKeys.current.get(variablesHash) ?? randomUUID();
      unresolvedKeys.current.set(variablesHash, idempotencyKey);

      try {
        const data = await mutationFn(variables, { headers: { 'Idempotency-Key': idempotencyKey } });
        unresolvedKeys.current.delete(variablesHash);
        return data;
      } catch (error) {
        if (isClientError(error)) {
          unresolvedKeys.current.delete(variablesHash);
        }
        throw error;
      }
    },
  });
}
