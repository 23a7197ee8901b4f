/** Returns the `code` that Expo modules and `ApiError` carry, such as `ERR_PICKER_CANCELLED`. */
export function getErrorCode(error: unknown): string | null {
  return error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : null;
}
