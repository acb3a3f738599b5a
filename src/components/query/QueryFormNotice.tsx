import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../stores/storesContext';
import { Notice } from '../common/Notice';

export function QueryFormNotice() {
  const { t } = useTranslation();
  const notice = useAppStore('queryForm', (state) => state.notice);
  switch (notice) {
    case null:
      return null;
    case 'notFound':
      return (
        <Notice
          tone="warning"
          icon="map-marker-question-outline"
          title={t('query.notFound')}
          message={t('query.notFoundHint')}
        />
      );
    case 'readFailed':
      return <Notice tone="danger" message={t('result.readFailed')} />;
    case 'pasted':
      return (
        <Notice tone="link" icon="clipboard-check-outline" message={t('query.paste.filled')} />
      );
    default:
      return <Notice tone="warning" message={t(`query.paste.${notice}`)} />;
  }
}
