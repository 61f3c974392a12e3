import { i18n } from '@/locales';
import { askToConfirm } from '@/stores/overlays';

export function askToDiscard(): Promise<boolean> {
  return askToConfirm({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    danger: true,
  });
}
