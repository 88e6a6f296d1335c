/** A failure that the user is told about. `code` selects the translated text; `message` is for developers. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return this.code === 'online_only';
  }
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof AppError ? error.code : null;
}
