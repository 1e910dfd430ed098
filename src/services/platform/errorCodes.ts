/** Tests whether error is a native module rejection with one of the codes. */
export function hasErrorCode(error: unknown, codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}
