import { AxiosError, isAxiosError } from 'axios';
import { z } from 'zod';

import { type FieldError, fieldErrorSchema } from '@/domain/fieldError';

// Codes are plain strings here, so that a newer server's code still reaches the user as a failure.
const problemSchema = z.object({
  code: z.string(),
  field_errors: z.array(fieldErrorSchema).default([]),
});

/**
 * Any failed API call. `code` is the server's problem code, or one that the app assigns:
 * `offline`, `timeout`, `interrupted`, `invalid_response` or `unknown`.
 */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  /** The HTTP status; undefined when the server did not refuse the request. */
  readonly status?: number;
  readonly fieldErrors: FieldError[];

  constructor(
    code: string,
    details: { status?: number; fieldErrors?: FieldError[]; cause?: unknown } = {},
  ) {
    super(`API call failed with code ${code}, status ${details.status ?? 'none'}`, {
      cause: details.cause,
    });
    this.code = code;
    this.status = details.status;
    this.fieldErrors = details.fieldErrors ?? [];
  }

  /** True without a network and for a 5xx, which the app shows alike as "Offline". */
  get isUnreachable(): boolean {
    return this.code === 'offline' || (this.status ?? 0) >= 500;
  }
}

/** Builds the error for a refusal. A proxy's `body` may not be problem details. */
export function createResponseError(status: number, body: unknown): ApiError {
  const problem = problemSchema.safeParse(body).data;
  const fallbackCode = status >= 500 ? 'offline' : 'unknown';
  return new ApiError(problem?.code ?? fallbackCode, {
    status,
    fieldErrors: problem?.field_errors,
  });
}

/** Converts anything that a call can throw. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof z.ZodError) return new ApiError('invalid_response', { cause: error });
  if (!isAxiosError(error)) return new ApiError('unknown', { cause: error });
  if (error.response?.status) {
    return createResponseError(error.response.status, error.response.data);
  }
  const code = error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline';
  return new ApiError(code, { cause: error });
}
