import type { FacilityKind } from '../../domain/plan';
import type { IconName } from '../common/Icon';

export const FACILITY_ICONS: Record<FacilityKind, IconName> = {
  school: 'school-outline',
  mosque: 'mosque-outline',
  health: 'hospital-box-outline',
  park: 'tree-outline',
};
