import { AppError } from '../../src/utils/ports/AppError';
import type { Network } from '../../src/utils/ports/Network';
import type { ReportService } from '../../src/utils/ports/ReportService';

const WEEK_MS = 7 * 86_400_000;
const FAULTS = { fail: 'upload/busy', timeOut: 'upload/timeout', offline: 'upload/unreachable' };

/** The report server and the network to it, in memory. */
export class StandInReportServer implements ReportService, Network {
  /** `loseReply` does what was asked and then times out; `hang` does it and never answers. */
  mode: 'work' | 'loseReply' | 'hang' | keyof typeof FAULTS = 'work';
  readonly pdfs = new Map<string, Uint8Array>();
  readonly calls: string[] = [];
  private readonly now: () => Date;

  constructor(now = () => new Date()) {
    this.now = now;
  }

  async isOnline() {
    return this.mode !== 'offline';
  }

  upload(install, reportId, pdf, onProgress) {
    return this.answer('upload', () => {
      const remoteKey = `${install.id}_${reportId}`;
      onProgress(0.5);
      this.pdfs.set(remoteKey, pdf.slice());
      return { remoteKey };
    });
  }

  link(install, remoteKey) {
    return this.answer('link', () => {
      if (!this.pdfs.has(this.owned(install, remoteKey))) throw new AppError('upload/missing');
      const expiresAt = new Date(this.now().getTime() + WEEK_MS).toISOString();
      return { shareUrl: `https://stand-in.local/r/${remoteKey}`, expiresAt };
    });
  }

  remove(install, remoteKey) {
    return this.answer('remove', () => void this.pdfs.delete(this.owned(install, remoteKey)));
  }

  private owned(install, remoteKey) {
    if (!remoteKey.startsWith(`${install.id}_`)) throw new AppError('upload/refused', { detail: '403' });
    return remoteKey;
  }

  private async answer(call, act) {
    this.calls.push(call);
    if (this.mode in FAULTS) throw new AppError(FAULTS[this.mode]);
    const answer = act();
    if (this.mode === 'loseReply') throw new AppError('upload/timeout');
    return this.mode === 'hang' ? new Promise(() => {}) : answer;
  }
}
