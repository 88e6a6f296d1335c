import type { AxiosError } from 'axios';
import { AppError } from '../lib/AppError';
import type { ErrorResponse } from './generated';

export class ApiError extends AppError {
  /** `status` is null when no response arrived, in which case the server may still have applied the request. */
  constructor(
    readonly status: number | null,
    code: string,
    message: string,
    details?: Record<string, unknown>,
  ) {
    super(code, message, details);
  }

  override get isTransient(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

/** A proxy responds with no `code`. */
export function toApiError({ response, message }: AxiosError<Partial<ErrorResponse> | null>): ApiError {
  if (!response) {
    return new ApiError(null, 'network', message);
  }
  const { status, data } = response;
  const defaultCode = status === 413 ? 'image_too_large' : 'server';
  return new ApiError(status, data?.code ?? defaultCode, data?.message ?? message, data?.details);
}
