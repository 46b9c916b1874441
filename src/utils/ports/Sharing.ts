export interface Sharing {
  /** Offers one of the app's files to other apps, under its own name. A cancel looks like success. */
  share(path: string, mimeType: string): Promise<void>;
}
