import { z } from 'zod';
import { MODELS, type ModelName } from '../camera/models';
import { SCENES, type SceneName } from '../camera/scenes';
import type { StandInCamera } from '../camera/StandInCamera';

const querySchema = z.object({
  camera: z.enum(['none', 'denied', ...(Object.keys(MODELS) as ModelName[])]).optional(),
  scene: z.enum(Object.keys(SCENES) as SceneName[]).optional(),
});

/** Sets the camera up as `?camera=` and `?scene=` say, or returns what is wrong with them. */
export function applyQuery(standIn: StandInCamera, query: URLSearchParams): string | null {
  const { data, error } = querySchema.safeParse(Object.fromEntries(query));
  if (error) return error.issues.map(({ path, message }) => `?${path.join()}= ${message}`).join('\n');
  const { camera, scene } = data;
  if (scene) standIn.setScene(scene);
  if (camera === 'none') standIn.unplug();
  else if (camera === 'denied') standIn.denyPermission();
  else if (camera) standIn.setModel(camera);
  return null;
}
