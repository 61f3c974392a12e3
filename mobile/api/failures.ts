import { i18n } from '@/locales';
import { showToast } from '@/stores/overlays';
import { ApiError } from './client';

export function describeFailure(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('failure.unexpected');
  if (error.kind === 'timeout') return i18n.t('failure.timeout');
  if (error.kind === 'unreachable') return i18n.t('failure.unreachable');
  if (error.reply?.code === 'common.keyReused') return i18n.t('failure.alreadySaved');
  return error.reply?.message ?? i18n.t('failure.unexpected');
}

export function failedAs(kind: ApiError['kind'], error: unknown): boolean {
  return error instanceof ApiError && error.kind === kind;
}

/** Whether the server said no. After any other failure, a write may or may not have been saved. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== undefined && error.status < 500;
}

export function showFailure(error: unknown, retry: () => void): void {
  showToast(
    describeFailure(error),
    isRefusal(error) ? undefined : { label: i18n.t('retry'), onPress: retry },
  );
}
