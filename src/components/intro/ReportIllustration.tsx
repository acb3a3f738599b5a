import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, surfaces } from '../../theme/colors';
import { illustrationColors } from '../../theme/illustrationColors';
import { CityBlocks } from './CityBlocks';
import { CANVAS_PROPS } from './illustrationParts';

const { paper, ruledLine, residential, mixed, tourism } = illustrationColors;
const BACKGROUND_ROWS = Array.from({ length: 9 }, (_, index) => (index % 2 ? 'rmprr' : 'prrmt'));

function ZoneRows({ width, lineColor }: { width: number; lineColor: string }) {
  return [tourism, mixed, residential].map((color, index) => (
    <G key={color} transform={`translate(0 ${index * 24})`}>
      <Rect width={14} height={14} rx={4} fill={color} />
      <Rect x={22} y={4} width={width * (0.55 - index * 0.1)} height={6} rx={3} fill={lineColor} />
      <Rect x={width - 22} y={4} width={22} height={6} rx={3} fill={colors.rule} />
    </G>
  ));
}

function SectionThumbnail({ scale }: { scale: number }) {
  return (
    <G transform={`scale(${scale})`}>
      <Rect width={300} height={156} rx={10} fill={surfaces.chrome.background} />
      <G transform="translate(12 12)">
        <CityBlocks rows={['rRM', 'prt']} />
        <Path d="M140 18l92-6 10 44-94 8z" fill="none" stroke={colors.rule} strokeWidth={7} />
      </G>
    </G>
  );
}

/** A report page with a share card in front of it. */
export function ReportIllustration() {
  const { surface, secondaryText } = surfaces.chrome;
  return (
    <Svg {...CANVAS_PROPS}>
      <G transform="translate(-44 -20) rotate(-5)" opacity={0.4}>
        <CityBlocks rows={BACKGROUND_ROWS} />
      </G>
      <G transform="translate(44 146) rotate(-6)">
        <Rect width={200} height={276} rx={10} fill={paper} />
        <Path d="M0 10Q0 0 10 0h180q10 0 10 10v32H0z" fill={surface} />
        <Rect y={42} width={200} height={3} fill={colors.rule} />
        <Rect x={16} y={17} width={78} height={9} rx={4} fill={paper} />
        <G transform="translate(16 58)">
          <SectionThumbnail scale={0.56} />
        </G>
        <G transform="translate(16 162)">
          <ZoneRows width={168} lineColor={ruledLine} />
        </G>
        <Path d="M18 246h150M18 257h96" stroke={ruledLine} strokeWidth={4} strokeLinecap="round" />
      </G>
      <G transform="translate(228 198) rotate(7)">
        <Rect
          width={132}
          height={200}
          rx={12}
          fill={surface}
          stroke={colors.rule}
          strokeWidth={2}
        />
        <G transform="translate(9 9)">
          <SectionThumbnail scale={0.38} />
        </G>
        <Rect x={12} y={84} width={70} height={10} rx={5} fill={paper} />
        <G transform="translate(12 114)">
          <ZoneRows width={108} lineColor={secondaryText} />
        </G>
        <Circle cx={122} cy={4} r={22} fill={colors.accent} />
        <Path
          d="M122 13V-5m-8 8l8-8 8 8"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}
