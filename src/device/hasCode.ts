/** Expo's native modules tell their failures apart by a code, such as ERR_PICKER_CANCELLED. */
export const hasCode = (error: unknown, code: string) =>
  error instanceof Error && 'code' in error && error.code === code;
