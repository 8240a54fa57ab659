/** Returns the newest code that the development server printed for `email`, if there is one. */
export function findLastCode(log, email) {
  const matches = [...log.matchAll(/^Sign-in code for (\S+): (\d{6})$/gm)];
  return matches.findLast(([, address]) => address === email)?.[2];
}
