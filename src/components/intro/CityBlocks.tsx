import { G, Path, Rect } from 'react-native-svg';

import { surfaces } from '../../theme/colors';
import { illustrationColors } from '../../theme/illustrationColors';

const { residential, mixed, commercial, tourism, park, school } = illustrationColors;
const ZONE_COLORS = { R: residential, M: mixed, C: commercial, T: tourism, P: park, S: school };

export const BLOCK = { width: 84, height: 60, pitchX: 96, pitchY: 72 } as const;

/** Draws one city block for each letter of `rows`; see ZONE_COLORS. Capitals are in full colour. */
export function CityBlocks({ rows }: { rows: string[] }) {
  return rows.flatMap((row, rowIndex) =>
    Array.from(row, (letter, columnIndex) => {
      const zone = letter.toUpperCase() as keyof typeof ZONE_COLORS;
      return (
        <G
          key={`${rowIndex}-${columnIndex}`}
          transform={`translate(${columnIndex * BLOCK.pitchX} ${rowIndex * BLOCK.pitchY})`}
        >
          <Rect
            width={BLOCK.width}
            height={BLOCK.height}
            rx={8}
            fill={ZONE_COLORS[zone]}
            fillOpacity={letter === zone ? 1 : 0.3}
          />
          {(zone === 'R' || zone === 'M') && (
            <Path d="M28 0v60M56 0v60M0 30h84" stroke={surfaces.landing.background} />
          )}
        </G>
      );
    }),
  );
}
