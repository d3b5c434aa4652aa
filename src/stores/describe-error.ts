import { LogError } from '~/db/log/log-error';
import { t } from '~/i18n';

/** The cause of a failure, in the user's terms where it is one that they can act on. */
export function describeError(error: unknown): string {
  if (error instanceof LogError) return t(`causes.${error.fault}`);
  const message = error instanceof Error ? error.message : String(error);
  return /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space/i.test(message)
    ? t('causes.diskFull')
    : message;
}
