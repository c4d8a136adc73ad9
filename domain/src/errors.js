/** Every error that a user can meet, with its HTTP status. The app translates the code. */
export const ERROR_STATUS = {
  VALIDATION_FAILED: 400,
  CODE_INVALID: 400,
  CODE_EXPIRED: 400,
  UNAUTHENTICATED: 401,
  INSUFFICIENT_CREDIT: 402,
  MEMBER_REQUIRED: 403,
  EMAIL_NOT_ALLOWED: 403,
  NOT_FOUND: 404,
  OFFSET_MISMATCH: 409,
  UPLOAD_INCOMPLETE: 409,
  CHECKSUM_MISMATCH: 409,
  MINUTES_HAVE_VERSIONS: 409,
  AUDIO_DELETED: 410,
  PAYLOAD_TOO_LARGE: 413,
  LIMIT_EXCEEDED: 422,
  AUDIO_EMPTY: 422,
  AUDIO_UNREADABLE: 422,
  AUDIO_TOO_LONG: 422,
  NO_SPEECH: 422,
  LANGUAGE_UNAVAILABLE: 422,
  IMAGE_UNREADABLE: 422,
  IMAGE_TOO_LARGE: 422,
  DONE_AT_IN_FUTURE: 422,
  DONE_AT_BEFORE_CREATION: 422,
  EMAIL_REJECTED: 422,
  PURCHASE_INVALID: 422,
  RATE_LIMITED: 429,
  PROCESSING_FAILED: 500,
  INTERNAL_ERROR: 500,
  BILLING_UNAVAILABLE: 501,
  SERVICE_UNAVAILABLE: 503,
  MAIL_UNAVAILABLE: 503,
  SERVER_STORAGE_FULL: 507,

  // Only a statusReason of ready minutes, and never a response.
  TRANSCRIPT_UNRELIABLE: null,

  // Raised on the device, so they have no HTTP status.
  NETWORK_UNAVAILABLE: null,
  SERVER_URL_MISSING: null,
  DEVICE_STORAGE_FULL: null,
  STORE_UNAVAILABLE: null,
  SPREADSHEET_UNREADABLE: null,
  SPREADSHEET_EMPTY: null,
  SPREADSHEET_TOO_LARGE: null,
  CSV_ENCODING_UNKNOWN: null,
  CSV_QUOTE_UNCLOSED: null,
  ITEM_LIST_TOO_LONG: null,
  ARCHIVE_TOO_LARGE: null,
  OPEN_ITEM_ISSUED: null,
  CONFIRMATION_REQUIRED: null,
  WORDING_CHANGED: null,
};

export class AppError extends Error {
  /** `message` is for logs. `details` holds the values that the translated text needs. */
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.status = ERROR_STATUS[code];
    this.details = details;
  }
}

export function getErrorCode(error) {
  return error.name === 'AppError' ? error.code : 'INTERNAL_ERROR';
}
