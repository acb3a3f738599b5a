import Svg, { Rect } from 'react-native-svg';

import { useSurfaceColors } from '../../theme/surfaceContext';

/** A legend colour. Many land uses share one, so a text label must stand beside it. */
export function ColorChip({ color, size = 16 }: { color: string; size?: number }) {
  const { divider } = useSurfaceColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 16 16" style={{ flexShrink: 0 }}>
      <Rect x={0.5} y={0.5} width={15} height={15} rx={4} fill={color} stroke={divider} />
    </Svg>
  );
}
