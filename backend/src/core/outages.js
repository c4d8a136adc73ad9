// Codes of Node and of PostgreSQL.
const STORAGE_FULL_PATTERN = /^(ENOSPC|EDQUOT|53100)$/;
const CONNECTION_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|EAI_AGAIN|08...|57P0.|53300)$/;
// These system calls fail with many codes, such as ENOENT for the Unix socket of a stopped PostgreSQL.
const CONNECTION_SYSCALLS = ['connect', 'getaddrinfo'];
// The pg client gives these errors no code.
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

export const isStorageFullError = ({ code }) => STORAGE_FULL_PATTERN.test(code);

/** After the severity PANIC, crash recovery decides whether the transaction has committed. */
export const isRolledBackOnFullDisk = (error) =>
  isStorageFullError(error) && error.severity === 'ERROR';

/** `$metadata` is on the errors of the S3 client. */
export function isConnectionError({ code, syscall, message, $metadata }) {
  return (
    CONNECTION_SYSCALLS.includes(syscall) ||
    CONNECTION_CODE_PATTERN.test(code) ||
    CONNECTION_MESSAGE_PATTERN.test(message) ||
    $metadata?.httpStatusCode >= 500
  );
}
