import type { Capture } from '../formats/Capture';
import { composeScene, type Scene } from '../imaging/Scene';
import { pictureSize } from '../imaging/viewport';
import { asAppError } from '../ports/AppError';
import { reportProgress, type Progress } from '../ports/Progress';
import type { Services } from '../ports/Services';
import type { VideoEncoding } from '../ports/VideoEncoder';
import type { CaptureReader } from '../storage/CaptureReader';
import { readFirstScene } from '../storage/readFirstScene';
import type { Size } from '../thermal/Frame';

interface Mp4Options extends Pick<Services, 'files' | 'videoEncoder'> {
  readonly video: Capture;
  readonly reader: CaptureReader;
  readonly drawScene: (scene: Scene, size: Size) => Uint8Array;
}

const LONG_EDGE = 640;
const FRAMES_PER_PROGRESS_REPORT = 10;

/** Encodes every frame at its timestamp. Writes to a temporary file and renames it to `path`. */
export async function writeMp4(
  { files, videoEncoder, video, reader, drawScene }: Mp4Options,
  path: string,
  progress: Progress,
): Promise<void> {
  const temporaryPath = `${path}.part`;
  let encoding: VideoEncoding | undefined;
  try {
    let scene = await readFirstScene(video, reader);
    const size = pictureSize(scene, LONG_EDGE);
    await files.remove(temporaryPath);
    encoding = await videoEncoder.start(temporaryPath, size);
    for (let index = 0; index < reader.frameCount; index++) {
      if (index % FRAMES_PER_PROGRESS_REPORT === 0) await reportProgress(progress, index / reader.frameCount);
      const storedFrame = await reader.readFrame(index);
      scene = composeScene({ ...scene, ...storedFrame }, scene);
      await encoding.addFrame(drawScene(scene, size), storedFrame.elapsedMs);
    }
    await encoding.finish();
    await files.move(temporaryPath, path);
  } catch (error) {
    await encoding?.cancel();
    await files.remove(temporaryPath);
    throw asAppError(error, 'video/encode-failed');
  }
}
