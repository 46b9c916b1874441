/** The origins that a browser gives the dev app when it is served on `port`. */
export function appOrigins(port: number): string[] {
  return [`http://localhost:${port}`, `http://127.0.0.1:${port}`];
}
