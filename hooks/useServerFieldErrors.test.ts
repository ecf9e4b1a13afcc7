import { act, renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { sendRequest } from '@/services/api/httpClient';
import '@/services/i18n';
import { apiMock } from '@/tests/support/apiMock';

import { useServerFieldErrors } from './useServerFieldErrors';

async function applyValidationFailure(path) {
  apiMock.onPost().reply(400, { code: 'validation_failed', details: { fields: [{ path, message: 'Too long' }] } });
  const error = await sendRequest({ method: 'POST', url: '/members' }).catch((reason) => reason);
  const { result } = renderHook(() => {
    const form = useForm({ defaultValues: { name: 'Defne' } });
    return { errors: form.formState.errors, applyFieldErrors: useServerFieldErrors(form) };
  });

  const isApplied = await act(async () => result.current.applyFieldErrors(error));
  return { isApplied, errors: result.current.errors };
}

it('puts a translated message on the field that the server names', async () => {
  expect(await applyValidationFailure('name')).toMatchObject({
    isApplied: true,
    errors: { name: { message: 'Check this field and try again.' } },
  });
});

it('leaves an error about another field to the caller', async () => {
  expect(await applyValidationFailure('avatarId')).toEqual({ isApplied: false, errors: {} });
});
