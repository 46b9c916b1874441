import type { TFunction } from 'i18next';
import type { Confirmation } from '../store/notices';

export function createDiscardConfirmation(t: TFunction): Confirmation {
  return {
    title: t('album.editor.discardTitle'),
    message: t('album.editor.discardMessage'),
    confirm: t('album.editor.discard'),
    decline: t('album.editor.keepEditing'),
    danger: true,
  };
}
