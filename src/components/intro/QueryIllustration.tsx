import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { colors } from '../../theme/colors';
import { getFontFamily } from '../../theme/typography';
import { BLOCK, CityBlocks } from './CityBlocks';
import { CANVAS_PROPS } from './illustrationParts';

const ROWS = [
  'rcrmtp',
  'rrrmsp',
  'rrrrmt',
  'rprrmp',
  'rrRMtp',
  'rrrmmp',
  'rspcct',
  'rrrmmp',
  'rrrrmp',
];
const OLD_PARCEL_PATH = 'M140 300l92-6 10 44-94 8z';

/** An old parcel outlined across two zones of a plan. */
export function QueryIllustration() {
  return (
    <Svg {...CANVAS_PROPS}>
      <G transform="translate(-44 -20) rotate(-5) skewX(12)">
        <G transform={`translate(${-BLOCK.pitchX} 0)`}>
          <CityBlocks rows={ROWS} />
        </G>
        <Path d="M480 -40h160v760H480z" fill={colors.water} />
        <Path d={OLD_PARCEL_PATH} fill="none" stroke={colors.outlineCasing} strokeWidth={8} />
        <Path d={OLD_PARCEL_PATH} fill="none" stroke={colors.oldParcelOutline} strokeWidth={4} />
      </G>
      <Path d="M232 232v44" stroke={colors.accent} strokeWidth={2} />
      <Circle cx={232} cy={278} r={5} fill={colors.accent} stroke={colors.outlineCasing} />
      <Rect
        x={186}
        y={194}
        width={92}
        height={40}
        rx={12}
        fill={colors.glass}
        stroke={colors.accent}
      />
      <Text
        x={232}
        y={221}
        textAnchor="middle"
        fontFamily={getFontFamily('tr', 'bold')}
        fontSize={20}
        fill={colors.onPrimary}
      >
        142/7
      </Text>
    </Svg>
  );
}
