export const REQUEST_TIMEOUT_MS = 20_000;
export const MAX_IMAGE_SIDE = 1280;
export const MAX_FACES_PER_PERSON = 10;
export const MAX_NAME_LENGTH = 60;
export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores the bytes after this count, so the server refuses longer passwords. */
export const MAX_PASSWORD_BYTES = 72;
export const RESET_CODE_LENGTH = 6;
