import { isAxiosError, isCancel } from 'axios';

import { config } from '@/config';
import { getLanguage } from '@/i18n';

import { ApiError, toApiError } from './ApiError';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 30_000;

type FailureListener = (error: ApiError) => void;

const failureListeners = new Set<FailureListener>();
let authorization: string | undefined;
let areWritesBlocked = false;

export function setAccessToken(token: string | null): void {
  authorization = token ? `Bearer ${token}` : undefined;
}

export function setWritesBlocked(isBlocked: boolean): void {
  areWritesBlocked = isBlocked;
}

/** The offline guard: every request and stream passes it before anything is sent. */
export function assertMethodAllowed(method: string): void {
  if (areWritesBlocked && method.toUpperCase() !== 'GET') throw new ApiError('offline');
}

export function getRequestHeaders(): Record<string, string> {
  return {
    'Accept-Language': getLanguage(),
    ...(authorization && { Authorization: authorization }),
  };
}

export function subscribeToFailures(listener: FailureListener): () => void {
  failureListeners.add(listener);
  return () => failureListeners.delete(listener);
}

/** Ignores a request of an earlier session, whose 401 must not end the current one. */
export function reportFailure(error: ApiError, requestAuthorization: unknown): void {
  if (requestAuthorization !== authorization) return;
  failureListeners.forEach((listener) => listener(error));
}

client.setConfig({
  baseURL: config.apiBaseUrl,
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

client.instance.interceptors.request.use((request) => {
  assertMethodAllowed(request.method ?? 'GET');
  request.headers.set(getRequestHeaders());
  return request;
});

client.instance.interceptors.response.use(undefined, (error: unknown) => {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  const apiError = toApiError(error);
  reportFailure(apiError, error.config?.headers.Authorization);
  throw apiError;
});
