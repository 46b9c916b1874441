import { shareAsync } from 'expo-sharing';
import { asAppError } from '../ports/AppError';
import type { Sharing } from '../ports/Sharing';
import { expoFiles } from './expoFiles';

export const expoSharing: Sharing = {
  async share(path, mimeType) {
    try {
      await shareAsync(await expoFiles.uri(path), { mimeType });
    } catch (error) {
      throw asAppError(error, 'share/failed');
    }
  },
};
