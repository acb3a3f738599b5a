import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an action that loses something. It is open while mounted. */
export function ConfirmSheet(props: ConfirmSheetProps) {
  const { title, message, confirmLabel, cancelLabel, isDestructive, isBusy } = props;
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={props.onClose}>
      <AppText tone="bodyText">{message}</AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'filled'}
        isBusy={isBusy}
        onPress={props.onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="outlined"
        onPress={props.onClose}
      />
    </Sheet>
  );
}
