import { useMemo } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { getSectionBounds, type SectionFocus } from '../../report/parcelSection';
import { getFontFamily } from '../../theme/typography';
import { PlanDrawing } from '../common/PlanDrawing';

interface ParcelSectionProps {
  /** Memoize this object: a new one redraws the section. */
  focus: SectionFocus;
  width: number;
  height: number;
  label: string;
}

/** The plan around one parcel, with its outline and edge lengths. */
export function ParcelSection({ focus, width, height, label }: ParcelSectionProps) {
  const { language, formatEdgeLength } = useFormatters();
  const options = useMemo(
    () => ({
      ...focus,
      width,
      height,
      surface: 'chrome' as const,
      edgeLabels: { fontFamily: getFontFamily(language, 'bold'), formatLength: formatEdgeLength },
    }),
    [focus, width, height, language, formatEdgeLength],
  );
  return (
    <PlanDrawing bounds={getSectionBounds(focus, width, height)} options={options} label={label} />
  );
}
