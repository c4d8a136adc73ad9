const MEGABYTE = 1024 * 1024;

export const TRIAL_MINUTES = 30;
export const PURGE_AFTER_DAYS = 30;

export const CHUNK_DURATION_SEC = 30;
export const MAX_RECORDING_SEC = 4 * 60 * 60;
export const RECORDING_WARNING_SEC = MAX_RECORDING_SEC - 5 * 60;
// A locked phone can stop its recorder late, so the server accepts an overrun.
export const MAX_AUDIO_SEC = MAX_RECORDING_SEC + 30 * 60;
export const MAX_AUDIO_BYTES = 3000 * MEGABYTE;
export const MAX_CHUNK_BYTES = 4 * MEGABYTE;
export const MAX_PART_COUNT = 500;

export const MAX_PICTURE_BYTES = 50 * MEGABYTE;
export const MAX_PICTURE_PIXELS = 250_000_000;
export const MAX_PDF_BYTES = 50 * MEGABYTE;

export const MAX_IMPORT_BYTES = 10 * MEGABYTE;
export const MAX_IMPORT_ROW_COUNT = 1_000;
export const MAX_PDF_ITEM_COUNT = 2_000;

export const MAX_ITEM_NUMBER_LENGTH = 20;
export const MAX_NAME_LENGTH = 120;
export const MAX_LINE_LENGTH = 2_000;
export const MAX_BODY_LENGTH = 50_000;
export const MAX_RECIPIENT_COUNT = 50;
