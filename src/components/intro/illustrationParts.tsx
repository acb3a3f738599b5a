import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { surfaces } from '../../theme/colors';

/** Every illustration is drawn on this canvas and cropped to the space that it gets. */
export const CANVAS = { width: 390, height: 520 } as const;

export const CANVAS_PROPS = {
  width: '100%',
  height: '100%',
  viewBox: `0 0 ${CANVAS.width} ${CANVAS.height}`,
  preserveAspectRatio: 'xMidYMid slice',
} as const;

/** Fades an illustration into the page at the top and the bottom. */
export function EdgeFade({ id }: { id: string }) {
  const color = surfaces.landing.background;
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={color} stopOpacity={0.75} />
          <Stop offset={0.25} stopColor={color} stopOpacity={0} />
          <Stop offset={0.72} stopColor={color} stopOpacity={0} />
          <Stop offset={1} stopColor={color} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="101%" fill={`url(#${id})`} />
    </>
  );
}
