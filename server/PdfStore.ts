import type { Readable } from 'node:stream';

export interface StoredPdf {
  /** Signs this report's links. It is stored with the PDF, so deleting the PDF ends them for good. */
  readonly linkKey: string;
  readonly byteLength: number;
  readonly body: Readable;
}

/** Where reports are kept: one object each, under a name of hex digits. */
export interface PdfStore {
  /** All or nothing: if the body fails, whatever had the name stays whole. */
  put(name: string, pdf: StoredPdf): Promise<void>;
  /** Null when there is none. The caller reads or destroys the body. */
  get(name: string): Promise<StoredPdf | null>;
  linkKeyOf(name: string): Promise<string | null>;
  /** Succeeds when there is none. */
  remove(name: string): Promise<void>;
}
