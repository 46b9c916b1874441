import { AppError } from '../utils/ports/AppError';
import type { Stores } from './createStores';

/** Saves the current scene, so the preview, markers and raw data come from the same frame. */
export async function takePhoto({ album, connection, live, notices, phone }: Stores): Promise<void> {
  const scene = live.instrument.getScene();
  const { device } = connection.getState();
  if (scene?.frame.status !== 'live' || !device) return notices.showError(new AppError('capture/not-live'));
  phone.vibrate();
  await album
    .savePhoto(scene, device, phone.now())
    .then(() => notices.showInfo(({ t }) => t('album.photoSaved')), notices.showError);
}
