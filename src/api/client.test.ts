import { setLanguage } from '@/i18n';

import { installStubServer, sendJson } from '../../tests/support/stubServer';
import { toApiError } from './ApiError';
import { setAccessToken, setWritesBlocked, subscribeToFailures } from './client';
import { listDestinations, requestCode } from './generated';
import { uploadPhoto } from './uploadPhoto';

const server = installStubServer();
const codeRequest = { body: { email: 'an@example.com' } };

beforeEach(() => {
  setAccessToken('token-1');
  setWritesBlocked(false);
  server.respond = (response) => sendJson(response, 200, { items: [] });
});

test('a request carries the token and the language', async () => {
  setLanguage('en');
  await listDestinations();
  expect(server.requests[0]?.headers).toMatchObject({
    authorization: 'Bearer token-1',
    'accept-language': 'en',
  });
});

test('problem details become an ApiError with field errors', async () => {
  const fieldErrors = [{ field: 'email', code: 'too_long', limit: 254 }];
  server.respond = (response) =>
    sendJson(response, 422, { code: 'validation_failed', field_errors: fieldErrors });
  await expect(requestCode(codeRequest)).rejects.toMatchObject({
    code: 'validation_failed',
    status: 422,
    fieldErrors,
  });
});

test("a proxy's HTML 502 reads as offline", async () => {
  server.respond = (response) => response.writeHead(502).end('<h1>Bad Gateway</h1>');
  await expect(listDestinations()).rejects.toMatchObject({ code: 'offline', status: 502 });
});

test('an unanswered request fails with timeout', async () => {
  server.respond = () => undefined;
  await expect(listDestinations({ timeout: 50 })).rejects.toMatchObject({ code: 'timeout' });
});

test('a response of another shape fails with invalid_response', async () => {
  server.respond = (response) => sendJson(response, 200, { items: null });
  const actual = await listDestinations().catch(toApiError);
  expect(actual).toMatchObject({ code: 'invalid_response' });
});

test('a blocked write fails without a request', async () => {
  setWritesBlocked(true);
  await expect(requestCode(codeRequest)).rejects.toMatchObject({ code: 'offline' });
  expect(server.requests).toEqual([]);
});

test("a 401 for an earlier session's token is not reported", async () => {
  const listener = jest.fn();
  const unsubscribe = subscribeToFailures(listener);
  server.respond = (response) => {
    setAccessToken('token-2');
    sendJson(response, 401, { code: 'unauthenticated' });
  };
  await expect(listDestinations()).rejects.toMatchObject({ status: 401 });
  unsubscribe();
  expect(listener).not.toHaveBeenCalled();
});

test('uploadPhoto sends a multipart image part', async () => {
  server.respond = (response) => sendJson(response, 201, { image_path: 'a.jpg' });
  const photos = {
    pickFromGallery: async () => [],
    appendToForm: async (form: FormData, fieldName: string) =>
      form.append(fieldName, new Blob(['jpeg']), 'photo.jpg'),
  };
  expect(await uploadPhoto(photos, { uri: 'file:///a.jpg', width: 1, height: 1 })).toBe('a.jpg');
  expect(server.requests[0]?.headers['content-type']).toMatch(/^multipart\/form-data; boundary=/);
  expect(server.requests[0]?.body).toContain('name="image"');
});
