import type { Capture } from '../formats/Capture';
import type { Formatter } from './Formatter';

/** `Photo`, or `Video 0:15`. */
export function formatCaptureKind({ kind, durationMs }: Capture, { t, duration }: Formatter): string {
  return kind === 'photo' ? t('album.kinds.photo') : `${t(`album.kinds.${kind}`)} ${duration(durationMs)}`;
}

export function formatCaptureTitle(capture: Capture, format: Formatter): string {
  return `${formatCaptureKind(capture, format)}, ${format.dateTime(new Date(capture.createdAt))}`;
}
