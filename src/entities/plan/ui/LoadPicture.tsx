import { useMemo } from 'react';

import { getUpperDeck } from '../../../../modules/packing-engine/src/geometry';
import { Drawing } from '../../../shared/drawing/Drawing';
import { drawVehicle } from '../../../shared/drawing/drawVehicle';
import { useColors } from '../../../shared/theme';
import { isEnclosed } from '../../vehicle';
import type { Load } from '../model/loads';
import { getLoadSolids } from '../model/loadSolids';

/** A still picture of a load, at most `height` high. Unlike the viewer, it needs no GL context. */
export function LoadPicture({ load, height }: { load: Load; height: number }) {
  const colors = useColors();
  const shapes = useMemo(() => {
    const { vehicle } = load;
    const outline = {
      lengthMm: vehicle.innerLMm,
      widthMm: vehicle.innerWMm,
      heightMm: vehicle.innerHMm,
      isEnclosed: isEnclosed(vehicle.kind),
      axlePositionsMm: vehicle.axles.map((axle) => axle.posMm),
      upperDeck: getUpperDeck(vehicle),
    };
    return drawVehicle(outline, getLoadSolids(load), colors);
  }, [load, colors]);
  return <Drawing shapes={shapes} height={height} />;
}
