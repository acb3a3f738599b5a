import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlanMeta } from '../../domain/plan';
import { useFormatters } from '../../hooks/useFormatters';
import { formatPlanVersion } from '../../i18n/resultText';
import { AppText } from '../common/AppText';

export function PlanFootnote({ plan }: { plan: PlanMeta }) {
  const { t } = useTranslation();
  const lines = [plan.name, formatPlanVersion(useFormatters(), plan)];
  if (plan.isSample) lines.push(t('common.sampleData'));
  else if (plan.isRegisterChecked) lines.push(t('result.registerChecked'));
  return (
    <View>
      {lines.map((line) => (
        <AppText key={line} variant="caption" tone="secondaryText" isCentered>
          {line}
        </AppText>
      ))}
    </View>
  );
}
