/** Builds the error with which a native module rejects. */
export function createNativeError(code, message = code) {
  return Object.assign(new Error(message), { code });
}
