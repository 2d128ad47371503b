type ReportErrorCode = 'receiptUnavailable' | 'noMailAccount' | 'noAnswer';

/** A failure that the phone detects itself. `code` is a key of `errors` in the locale files. */
export class ReportError extends Error {
  constructor(
    readonly code: ReportErrorCode,
    options?: ErrorOptions,
  ) {
    super(`The report operation failed with code "${code}".`, options);
    this.name = 'ReportError';
  }
}
