export interface PdfViewer {
  /** Shows one of the app's files in another app. It may not resolve until the user comes back. */
  open(path: string): Promise<void>;
}
