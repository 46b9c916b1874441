/** Stands in for an account: the ID names an install's uploads, and the secret proves that they are its own. */
export interface Install {
  readonly id: string;
  readonly secret: string;
}

export interface ShareLink {
  readonly shareUrl: string;
  /** ISO 8601. */
  readonly expiresAt: string;
}

/** The report server's three calls. Failures are `upload/…` errors. */
export interface ReportService {
  /** Replaces an earlier upload of the same report. Progress runs from 0 to 1. */
  upload(
    install: Install,
    reportId: string,
    pdf: Uint8Array,
    onProgress: (share: number) => void,
  ): Promise<{ remoteKey: string }>;
  /** Fails with `upload/missing` when the server has no such report. */
  link(install: Install, remoteKey: string): Promise<ShareLink>;
  /** Succeeds when the server has no such report. */
  remove(install: Install, remoteKey: string): Promise<void>;
}
