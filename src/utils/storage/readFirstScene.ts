import type { Capture } from '../formats/Capture';
import { composeScene, type Scene } from '../imaging/Scene';
import type { CaptureReader } from './CaptureReader';

/** Measures a capture's first frame with the record's `setup`, `look` and `span`. */
export async function readFirstScene({ setup, look, span }: Capture, reader: CaptureReader): Promise<Scene> {
  return { ...composeScene({ ...(await reader.readFrame(0)), setup, look }), span };
}
