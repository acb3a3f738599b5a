import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { ApiError, ConnectionError, isTokenRejection } from '../../services/api/errors';
import { Button } from './Button';
import { Notice } from './Notice';
import { StateMessage } from './StateMessage';

/** Returns the user's text for an error that is not a ConnectionError. */
function describeFailure(error: Error, t: TFunction): string {
  // Besides the API, only the device's storage can fail.
  if (!(error instanceof ApiError)) return t('common.saveFailed');
  switch (error.code) {
    case 'invalid_code':
      return t('auth.errors.invalidCode');
    case 'code_expired':
      return t('auth.errors.codeExpired');
    case 'too_many_attempts':
      return t('auth.errors.tooManyAttempts');
    case 'rate_limited':
      return t('auth.errors.rateLimited', {
        minutes: Math.ceil((error.retryAfterSeconds || 60) / 60),
      });
    case 'email_rejected':
      return t('auth.errors.emailRejected');
    case 'mail_unavailable':
      return t('auth.errors.mailUnavailable');
    case 'limit_reached':
      return t('requests.limitReached');
    default:
      return t('auth.errors.rejected');
  }
}

interface RetryProps {
  onRetry: () => void;
  isRetrying?: boolean;
}

/** Fills a screen that has nothing to show without the server. */
export function NeedsConnectionState({ onRetry, isRetrying }: RetryProps) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="cloud-off-outline"
      title={t('common.needsConnection')}
      message={t('auth.errors.connection')}
    >
      <Button label={t('common.retry')} icon="refresh" isBusy={isRetrying} onPress={onRetry} />
    </StateMessage>
  );
}

/** `hasOutdatedData` says that the screen still shows the result of an earlier call. */
export function NeedsConnectionNotice(props: RetryProps & { hasOutdatedData?: boolean }) {
  const { onRetry, isRetrying, hasOutdatedData } = props;
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t('common.needsConnection')}
      message={t(hasOutdatedData ? 'auth.errors.outdated' : 'auth.errors.connection')}
      action={
        <Button label={t('common.retry')} variant="text" isBusy={isRetrying} onPress={onRetry} />
      }
    />
  );
}

/** Says why an action failed. A 401 is left to the toast that reports the end of the session. */
export function ApiFailureNotice({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const { t } = useTranslation();
  if (!error || isTokenRejection(error)) return null;
  if (error instanceof ConnectionError) return <NeedsConnectionNotice onRetry={onRetry} />;
  return <Notice tone="danger" message={describeFailure(error, t)} />;
}
