import type { Capture } from '../../utils/formats/Capture';
import type { FindCapture } from '../../utils/formats/report/Report';
import type { PictureMaker } from '../../utils/imaging/PictureMaker';
import type { Scene } from '../../utils/imaging/Scene';
import type { Services } from '../../utils/ports/Services';
import type { NoticesStore } from '../notices';
import type { SettingsStore } from '../settings';

export interface ReportDependencies {
  readonly services: Services;
  readonly settings: SettingsStore;
  readonly notices: NoticesStore;
  readonly pictures: PictureMaker;
  readonly findCapture: FindCapture;
  readonly confirmStopRecording: () => Promise<boolean>;
  readonly readScene: (capture: Capture) => Promise<Scene>;
}
