import Svg, { G, Path } from 'react-native-svg';

import { colors } from '../../theme/colors';
import { illustrationColors } from '../../theme/illustrationColors';
import { BLOCK, CityBlocks } from './CityBlocks';
import { CANVAS_PROPS } from './illustrationParts';

const STOREY_HEIGHT = 11;
const ORIGIN = { x: 226, y: 24 };
const AXIS = { x: 0.72, y: 0.4 };
const GROUND_TRANSFORM = `matrix(${AXIS.x} ${AXIS.y} ${-AXIS.x} ${AXIS.y} ${ORIGIN.x} ${ORIGIN.y})`;

const NEAR_BANK = ['rrmp', 'rsmp', 'rmmt', 'rrmp', 'prmp', 'rrMp', 'rmcp', 'rrmt', 'rrmp', 'rrmp'];
const FAR_BANK = ['pmr', 'tmr', 'pcr', 'pmr', 'tmr', 'pmr', 'pmr', 'tmr', 'pmr', 'pmr'];
const CANAL = { start: 384, end: 540 };
const BRIDGE_Y = 354;

/** [column, row, storey count], from back to front. */
const BUILDINGS = [
  [1, 2, 3],
  [2, 1, 5],
  [0, 3, 2],
  [2, 2, 6],
  [1, 3, 4],
  [2, 3, 4],
  [1, 4, 3],
  [1, 5, 3],
  [2, 5, 8],
  [1, 6, 3],
  [2, 7, 3],
] as const;
const HIGHLIGHTED_STOREY_COUNT = 8;

/** Projects a point of the ground plan, raised by `height`, to path coordinates. */
function projectPoint(x: number, y: number, height = 0): string {
  return `${ORIGIN.x + (x - y) * AXIS.x} ${ORIGIN.y + (x + y) * AXIS.y - height}`;
}

function traceWall(start: [number, number], end: [number, number], height: number): string {
  const corners = [
    projectPoint(...start),
    projectPoint(...end),
    projectPoint(...end, height),
    projectPoint(...start, height),
  ];
  return `M${corners.join('L')}z`;
}

function Building({ building }: { building: (typeof BUILDINGS)[number] }) {
  const [column, row, storeyCount] = building;
  const isHighlighted = storeyCount === HIGHLIGHTED_STOREY_COUNT;
  const [left, top] = [column * BLOCK.pitchX + 16, row * BLOCK.pitchY + 12];
  const [right, bottom] = [left + 52, top + 36];
  const height = storeyCount * STOREY_HEIGHT;
  const traceFront = (level: number) =>
    `M${projectPoint(left, bottom, level)}L${projectPoint(right, bottom, level)}L${projectPoint(right, top, level)}`;
  const windowRows = Array.from({ length: storeyCount }, (_, index) =>
    traceFront((index + 0.5) * STOREY_HEIGHT),
  );
  const { roof, highlightedRoof, litWall, shadedWall, window } = illustrationColors;
  return (
    <>
      <Path
        d={traceWall([left, bottom], [right, bottom], height)}
        fill={isHighlighted ? colors.oldParcelOutline : litWall}
      />
      <Path
        d={traceWall([right, bottom], [right, top], height)}
        fill={isHighlighted ? colors.primary : shadedWall}
      />
      <Path
        d={`${traceFront(height)}L${projectPoint(left, top, height)}z`}
        fill={isHighlighted ? highlightedRoof : roof}
      />
      <Path
        d={windowRows.join('')}
        fill="none"
        stroke={window}
        strokeWidth={3}
        strokeDasharray="5 4"
      />
    </>
  );
}

function Bridge() {
  const deckHeight = 16;
  const towerHeight = 96;
  const towerXs = [CANAL.start + 10, CANAL.end - 10];
  const cables = towerXs.flatMap((towerX) =>
    [-66, -44, -22, 22, 44, 66].map(
      (offset) =>
        `M${projectPoint(towerX, BRIDGE_Y, towerHeight)}L${projectPoint(towerX + offset, BRIDGE_Y, deckHeight)}`,
    ),
  );
  const towers = towerXs.map(
    (towerX) =>
      `M${projectPoint(towerX, BRIDGE_Y - 14)}L${projectPoint(towerX, BRIDGE_Y, towerHeight)}L${projectPoint(towerX, BRIDGE_Y + 14)}`,
  );
  const deck = [
    projectPoint(CANAL.start - 96, BRIDGE_Y),
    projectPoint(CANAL.start - 50, BRIDGE_Y, deckHeight),
    projectPoint(CANAL.end + 50, BRIDGE_Y, deckHeight),
    projectPoint(CANAL.end + 96, BRIDGE_Y),
  ];
  return (
    <G fill="none" strokeLinejoin="round">
      <Path d={`M${deck.join('L')}`} stroke={illustrationColors.litWall} strokeWidth={8} />
      <Path d={cables.join('')} stroke={illustrationColors.highlightedRoof} />
      <Path d={towers.join('')} stroke={colors.bridge} strokeWidth={4} />
    </G>
  );
}

/** Buildings on a plan, beside the canal and a bridge. */
export function MapIllustration() {
  return (
    <Svg {...CANVAS_PROPS}>
      <G transform={GROUND_TRANSFORM}>
        <CityBlocks rows={NEAR_BANK} />
        <Path d={`M${CANAL.start} -200H${CANAL.end}V1000H${CANAL.start}z`} fill={colors.water} />
        <Path d="M452 560l-14 90h44l-14-90z" fill={colors.onPrimary} fillOpacity={0.3} />
        <Path d="M449 570v-62l11-18 11 18v62z" fill={colors.outlineCasing} />
        <Path d="M453 512h14v18h-14zM453 533h14v18h-14z" fill={colors.highlight} />
        <Path d="M453 555h14v10h-14z" fill={colors.onPrimary} />
        <G transform={`translate(${CANAL.end + 12} 0)`}>
          <CityBlocks rows={FAR_BANK} />
        </G>
      </G>
      {BUILDINGS.map((building) => (
        <Building key={building.join()} building={building} />
      ))}
      <Bridge />
    </Svg>
  );
}
