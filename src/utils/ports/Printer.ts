export interface Printer {
  /** A self-contained HTML document as an A4 PDF. It fails with `report/print-failed`. */
  print(html: string): Promise<Uint8Array>;
}
