/** Names a failure by its innermost code. Messages stay out of the log, since they can quote addresses. */
export function faultOf(error: unknown): string {
  const { cause, code, name } = error as NodeJS.ErrnoException;
  return cause ? faultOf(cause) : typeof code === 'string' ? code : name;
}
