import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';

import { ApiError } from '@/api/ApiError';

import { useApiForm } from './useApiForm';

const schema = z.object({ name: z.string().trim().min(1).max(5) });

function renderForm(name: string, onSubmit: () => unknown) {
  const fieldNames = { full_name: 'name' } as const;
  return renderHook(() => useApiForm({ schema, defaultValues: { name }, onSubmit, fieldNames }))
    .result;
}

function refuseField(field: string) {
  const fieldErrors = [{ field, code: 'too_long', limit: 3 }];
  return () => Promise.reject(new ApiError('validation_failed', { status: 422, fieldErrors }));
}

test.each([
  ['  ', 'required'],
  ['Nguyễn', 'too_long'],
])('the input "%s" gets the code %s', async (name, expectedCode) => {
  const result = renderForm(name, jest.fn());
  await act(result.current.submit);
  expect(result.current.form.getFieldState('name').error?.message).toBe(expectedCode);
});

test("a server's field error appears on the mapped field", async () => {
  const result = renderForm('Duyên', refuseField('full_name'));
  await act(result.current.submit);
  expect(result.current.form.getFieldState('name').error).toMatchObject({
    message: 'too_long',
    types: { limit: '3' },
  });
  expect(result.current.formErrorCode).toBeUndefined();
});

test('an error for a field that the form lacks appears on the form', async () => {
  const result = renderForm('Duyên', refuseField('company'));
  await act(result.current.submit);
  expect(result.current.formErrorCode).toBe('validation_failed');
});

test('a successful retry clears the form error', async () => {
  const result = renderForm('Duyên', jest.fn().mockRejectedValueOnce(new ApiError('timeout')));
  await act(result.current.submit);
  expect(result.current.formErrorCode).toBe('timeout');
  await act(result.current.submit);
  expect(result.current.formErrorCode).toBeUndefined();
});

test('a double tap submits once', async () => {
  const onSubmit = jest.fn();
  const result = renderForm('Duyên', onSubmit);
  await act(() => Promise.all([result.current.submit(), result.current.submit()]));
  expect(onSubmit).toHaveBeenCalledTimes(1);
});
