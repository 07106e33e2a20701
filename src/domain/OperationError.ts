export type FailureKind =
  | 'storage'
  | 'keychain'
  | 'store-unreachable'
  | 'photos'
  | 'archive'
  | 'calendar'
  | 'reminders'
  | 'no-calendar'
  | 'no-reminder-list'
  | 'photos-permission'
  | 'calendar-permission'
  | 'reminders-permission'
  | 'unexpected';

/** An expected failure, which the UI explains to the user by its `kind`. */
export class OperationError extends Error {
  constructor(
    readonly kind: FailureKind,
    cause?: unknown,
  ) {
    super(`Operation failed: ${kind}`, { cause });
  }
}

/** Returns a rejection handler that rethrows as `kind`, unless the error already has a kind. */
export function rethrowAs(kind: FailureKind): (error: unknown) => never {
  return error => {
    throw error instanceof OperationError
      ? error
      : new OperationError(kind, error);
  };
}

export function getFailureKind(error: unknown): FailureKind {
  return error instanceof OperationError ? error.kind : 'unexpected';
}
