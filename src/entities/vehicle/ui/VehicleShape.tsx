// SVG elements in millimeters. SVG's y axis points down, so a height h is drawn at y = -h.
import { Circle, G, Path, Rect } from 'react-native-svg';

import { getSideViewLayout, type DrawnVehicle, type SideViewLayout } from './sideViewLayout';
import { getUpperDeck } from '../../../../modules/packing-engine/src/geometry';
import { useColors } from '../../../shared/theme';
import { isEnclosed } from '../model/isEnclosed';

/** The top and color of the load in equal columns from the front wall to the door. */
export type Skyline = readonly ({ topMm: number; color: string } | null)[];

type PartProps = { vehicle: DrawnVehicle; layout: SideViewLayout };

const FRAME_HEIGHT_MM = 240;
const WALL_THICKNESS_MM = 90;
const RIB_SPACING_MM = 620;
/** A cab longer than this has a hood. */
const MAX_CABIN_LENGTH_MM = 2700;
const MAX_HOOD_LENGTH_MM = 1600;

function Cab({ layout }: Pick<PartProps, 'layout'>) {
  const colors = useColors();
  const { cabFrontMm: front, cabRearMm: rear, cabTopMm: top, wheelRadiusMm: bottom } = layout;
  const hoodLength = Math.min(Math.max(rear - front - MAX_CABIN_LENGTH_MM, 0), MAX_HOOD_LENGTH_MM);
  const windshield = front + hoodLength;
  const belt = top * 0.6;
  const slope = top * 0.16;
  const outline = `M${front} ${-bottom} V${-belt + 220} L${windshield + 60} ${-belt} L${windshield + slope} ${-top} H${rear - 60} V${-bottom} Z`;
  const window = `M${windshield + 300} ${-belt} L${windshield + slope + 160} ${-top + 260} H${windshield + 1400} V${-belt} Z`;
  return (
    <G strokeLinejoin="round">
      <Path d={outline} fill={colors.vehicleCab} stroke={colors.vehicleCab} strokeWidth={120} />
      <Path d={window} fill={colors.vehicleGlass} stroke={colors.vehicleGlass} strokeWidth={60} />
    </G>
  );
}

function Chassis({ vehicle, layout }: PartProps) {
  const colors = useColors();
  const { floorMm, cabRearMm, wheelRadiusMm } = layout;
  const upperDeck = getUpperDeck(vehicle);
  const deckY = -floorMm + FRAME_HEIGHT_MM / 2;
  const deck = upperDeck
    ? `M0 ${deckY - upperDeck.heightMm} H${upperDeck.lengthMm - FRAME_HEIGHT_MM / 2} V${deckY} H${vehicle.innerLMm}`
    : `M0 ${deckY} H${vehicle.innerLMm}`;
  const frameEndMm = vehicle.kingpinPosMm ?? Math.max(...layout.wheelPositionsMm);
  const frame = `M${cabRearMm - WALL_THICKNESS_MM} ${-wheelRadiusMm * 1.5} H${frameEndMm + wheelRadiusMm}`;
  return (
    <G fill="none" strokeWidth={FRAME_HEIGHT_MM} strokeLinejoin="round">
      <Path d={frame} stroke={colors.vehicleCab} />
      <Path d={deck} stroke={colors.vehicleChassis} />
    </G>
  );
}

function Wheels({ layout }: Pick<PartProps, 'layout'>) {
  const colors = useColors();
  const radius = layout.wheelRadiusMm;
  return layout.wheelPositionsMm.map((posMm, index) => (
    <G key={index}>
      <Circle cx={posMm} cy={-radius} r={radius * 1.2} fill={colors.surface} />
      <Circle cx={posMm} cy={-radius} r={radius * 0.96} fill={colors.vehicleCab} />
      <Circle cx={posMm} cy={-radius} r={radius * 0.4} fill={colors.vehicleGlass} />
    </G>
  ));
}

function Body({ vehicle, layout, isCutAway }: PartProps & { isCutAway: boolean }) {
  const colors = useColors();
  const { kind, innerLMm, innerHMm } = vehicle;
  const roofY = -layout.floorMm - innerHMm;
  const bounds = { x: 0, y: roofY, width: innerLMm, height: innerHMm, rx: WALL_THICKNESS_MM };

  if (!isEnclosed(kind)) {
    const deckY = -layout.floorMm - (getUpperDeck(vehicle)?.heightMm ?? 0);
    return (
      <Path
        d={`M${-WALL_THICKNESS_MM} ${deckY + FRAME_HEIGHT_MM} v${-innerHMm / 2}`}
        stroke={colors.vehicleChassis}
        strokeWidth={2 * WALL_THICKNESS_MM}
      />
    );
  }
  if (isCutAway) {
    return (
      <Rect
        {...bounds}
        fill={colors.surfaceSubtle}
        stroke={colors.vehicleBody}
        strokeWidth={WALL_THICKNESS_MM}
      />
    );
  }
  const ribCount = kind === 'container' ? Math.floor(innerLMm / RIB_SPACING_MM) : 0;
  const ribs = Array.from(
    { length: ribCount },
    (_, index) =>
      `M${((index + 1) * innerLMm) / (ribCount + 1)} ${roofY + innerHMm * 0.1} v${innerHMm * 0.8}`,
  );
  return (
    <G>
      <Rect {...bounds} fill={colors.vehicleBody} />
      {ribCount > 0 && <Path d={ribs.join(' ')} stroke={colors.vehicleChassis} strokeWidth={50} />}
    </G>
  );
}

function Load({ vehicle, layout, skyline }: PartProps & { skyline: Skyline }) {
  const columnMm = vehicle.innerLMm / skyline.length;
  const upperDeck = getUpperDeck(vehicle);
  return skyline.map((column, index) => {
    if (!column) return null;
    const isOnUpperDeck = upperDeck !== null && (index + 0.5) * columnMm < upperDeck.lengthMm;
    const bottomMm = isOnUpperDeck ? upperDeck.heightMm : 0;
    return (
      <Rect
        key={index}
        x={(index + 0.05) * columnMm}
        y={-layout.floorMm - column.topMm}
        width={0.9 * columnMm}
        height={Math.max(column.topMm - bottomMm, 0)}
        fill={column.color}
      />
    );
  });
}

/** With a `skyline`, even an empty one, the side wall is left out to show the cargo space. */
export function VehicleShape({ vehicle, skyline }: { vehicle: DrawnVehicle; skyline?: Skyline }) {
  const layout = getSideViewLayout(vehicle);
  return (
    <G>
      <Body vehicle={vehicle} layout={layout} isCutAway={skyline !== undefined} />
      {skyline && <Load vehicle={vehicle} layout={layout} skyline={skyline} />}
      {vehicle.kind !== 'container' && (
        <G>
          <Chassis vehicle={vehicle} layout={layout} />
          <Cab layout={layout} />
          <Wheels layout={layout} />
        </G>
      )}
    </G>
  );
}
