import type { Scene } from '../../imaging/Scene';
import type { DeviceInfo } from '../../ports/ThermalDevice';

/** What the pages have room for, even if every letter is as wide as it is tall. */
export const REPORT_LIMITS = { items: 50, title: 80, party: 100, comment: 500, commentLines: 8 } as const;

export type CameraFacts = Pick<DeviceInfo, 'model' | 'serial' | 'settingsVerified'>;

export interface PrintedItem {
  readonly scene: Scene;
  /** The scene as drawn, with markers and colour bar. */
  readonly jpeg: Uint8Array;
  readonly camera: CameraFacts;
  readonly takenAt: Date;
  readonly fromVideo: boolean;
  readonly comment: string;
}

export interface ReportContent {
  readonly title: string;
  readonly client: string;
  readonly site: string;
  readonly inspector: string;
  readonly date: Date;
  readonly items: readonly PrintedItem[];
}
