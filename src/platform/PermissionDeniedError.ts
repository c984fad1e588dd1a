/** The operating system denied the permission that an adapter call needs. */
export class PermissionDeniedError extends Error {
  override readonly name = 'PermissionDeniedError';
}
