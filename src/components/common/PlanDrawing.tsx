import { useMemo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { Bounds } from '../../domain/geometry';
import { usePlanQuery } from '../../hooks/usePlan';
import { type PlanSectionOptions, renderPlanSection } from '../../report/planSection';
import { getPlanSection } from '../../services/planShapes';
import { surfaces } from '../../theme/colors';

interface PlanDrawingProps {
  /** Must have the aspect ratio of `options.width` and `options.height`. */
  bounds: Bounds;
  /** Memoize this object: a new one redraws the section. */
  options: PlanSectionOptions;
  /** Without a label, the drawing is decorative. */
  label?: string;
}

/** The plan inside `bounds` as a vector drawing. */
export function PlanDrawing({ bounds, options, label }: PlanDrawingProps) {
  const { data: section } = usePlanQuery(['section', bounds], (plan) =>
    getPlanSection(plan, bounds),
  );
  const svg = useMemo(() => section && renderPlanSection(section, options), [section, options]);
  const { width, height, surface } = options;
  return (
    <View
      role="img"
      accessible={label !== undefined}
      aria-label={label}
      aria-hidden={label === undefined}
      // A map keeps its orientation in right-to-left layouts.
      style={{ width, height, direction: 'ltr', backgroundColor: surfaces[surface].background }}
    >
      {svg !== undefined && <SvgXml xml={svg} />}
    </View>
  );
}
