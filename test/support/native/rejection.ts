/** The error with which React Native and Expo reject a native promise. */
export function createRejection(code: string, message = `Native error ${code}`): Error {
  return Object.assign(new Error(message), { code });
}
