import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ParcelResult } from '../../domain/parcelResult';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useExportContext } from '../../hooks/useExportContext';
import { createKmlDocument } from '../../services/exportDocuments';
import { spacing } from '../../theme/metrics';
import { IconButton } from '../common/IconButton';
import { ListGroup, ListRow } from '../common/ListRow';

export function ExportKmlButton({ result }: { result: ParcelResult }) {
  const { t } = useTranslation();
  const context = useExportContext();
  const { saveDocument, shareDocument } = useDocumentActions();
  const createDocument = () => createKmlDocument(context, result);
  return (
    <ListGroup>
      <ListRow
        icon="earth"
        title={t('report.kml.title')}
        subtitle={t('report.kml.hint')}
        trailing={
          <View style={styles.buttons}>
            <IconButton
              icon="tray-arrow-down"
              label={t('report.kml.save')}
              onPress={() => void saveDocument(createDocument)}
            />
            <IconButton
              icon="share-variant-outline"
              label={t('report.kml.share')}
              onPress={() => void shareDocument(createDocument)}
            />
          </View>
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: spacing.small } });
