import { encode } from 'jpeg-js';
import { createStandInCamera } from '../../dev/camera/createStandInCamera';

/** A stand-in whose frames come only when asked for, with a record of all that it has sent. */
export function watchedCamera() {
  const camera = createStandInCamera((rgba) => encode(rgba, 80).data);
  const [events, frames, visibleFrames] = [[], [], []];
  camera.stopTimer();
  camera.onEvent((event) => events.push(event));
  camera.onFrame((frame) => frames.push(frame));
  camera.onVisibleFrame((frame) => visibleFrames.push(frame));
  return { camera, events, frames, visibleFrames };
}

export async function connectedCamera({ model = 'single', scene = 'fuseBoard' } = {}) {
  const watched = watchedCamera();
  watched.camera.setModel(model);
  watched.camera.setScene(scene);
  await watched.camera.connect();
  return { ...watched, info: watched.events.splice(0).at(-1).info };
}
