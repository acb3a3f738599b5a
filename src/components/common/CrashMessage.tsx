import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Screen } from './Screen';
import { StateMessage } from './StateMessage';

/** Replaces the app after a render error, or when its stored state cannot be read. */
export function CrashMessage({ resetErrorBoundary }: { resetErrorBoundary: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen surface="chrome">
      <StateMessage
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        message={t('common.crash.body')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={() => resetErrorBoundary()} />
      </StateMessage>
    </Screen>
  );
}
