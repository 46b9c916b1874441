/** The hash of a text, in lower-case hex. */
export type Sha256 = (text: string) => Promise<string>;
