import EventSource from 'react-native-event-source';
import type { z } from 'zod';

import { config } from '@/config';

import { ApiError, createResponseError } from './ApiError';
import { assertMethodAllowed, getRequestHeaders, reportFailure } from './client';
import { parseJson } from './parseJson';

const IDLE_TIMEOUT_MS = 20_000;
const FINAL_EVENT_TYPES = ['done', 'failed'];

type EventSchemas = Record<string, z.ZodType>;

export type StreamEvent<Schemas extends EventSchemas> = {
  [Type in keyof Schemas]: { type: Type; data: z.output<Schemas[Type]> };
}[keyof Schemas];

interface StreamOptions<Schemas extends EventSchemas> {
  path: string;
  /** Sent by POST, as multipart or JSON. A stream without a body is a GET. */
  body?: FormData | object;
  /** The schema of each event type's data. Other event types are ignored. */
  schemas: Schemas;
  onEvent(event: StreamEvent<Schemas>): void;
  /** Receives the uploaded fraction of `body`, from 0 to 1. */
  onUploadProgress?(fraction: number): void;
  signal?: AbortSignal;
}

function getEndError(status: number, responseText: string): ApiError {
  if (status >= 400) return createResponseError(status, parseJson(responseText));
  return new ApiError(status ? 'interrupted' : 'offline');
}

/**
 * Reads a server-sent event stream with exactly one request. Resolves after a `done` or `failed`
 * event, or when `signal` aborts. Rejects with an ApiError on a refusal, a malformed event,
 * 20 s without data, or an end before the final event.
 */
export function readEventStream<Schemas extends EventSchemas>(
  options: StreamOptions<Schemas>,
): Promise<void> {
  const { path, body, schemas, onEvent, onUploadProgress, signal } = options;

  return new Promise((resolve, reject) => {
    if (signal?.aborted) return resolve();
    const method = body ? 'POST' : 'GET';
    assertMethodAllowed(method);

    const isJson = body !== undefined && !(body instanceof FormData);
    const headers = getRequestHeaders();
    let isClosed = false;
    let idleTimer: ReturnType<typeof setTimeout> | undefined;

    const source = new EventSource(config.apiBaseUrl + path, {
      method,
      headers: isJson ? { ...headers, 'Content-Type': 'application/json' } : headers,
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      timeout: 0,
      reconnect: false,
      onUploadProgress({ loaded, total }) {
        resetIdleTimer();
        if (total > 0) onUploadProgress?.(loaded / total);
      },
    });

    function close() {
      isClosed = true;
      clearTimeout(idleTimer);
      signal?.removeEventListener('abort', finish);
      source.close();
    }

    function finish() {
      close();
      resolve();
    }

    function fail(error: ApiError) {
      if (isClosed) return;
      close();
      reportFailure(error, headers.Authorization);
      reject(error);
    }

    function resetIdleTimer() {
      if (isClosed) return;
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => fail(new ApiError('timeout')), IDLE_TIMEOUT_MS);
    }

    for (const [type, schema] of Object.entries(schemas)) {
      source.addEventListener(type, (event) => {
        if (isClosed) return;
        const result = schema.safeParse(parseJson(event.data));
        if (!result.success) return fail(new ApiError('invalid_response', { cause: result.error }));
        onEvent({ type, data: result.data } as StreamEvent<Schemas>);
      });
    }
    for (const type of FINAL_EVENT_TYPES) source.addEventListener(type, finish);
    source.addEventListener('progress', resetIdleTimer);
    source.addEventListener('end', ({ status, responseText }) =>
      fail(getEndError(status, responseText)),
    );
    signal?.addEventListener('abort', finish);
    resetIdleTimer();
  });
}
