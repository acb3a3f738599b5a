import { getPointInRectangle } from '../../../src/domain/scene/rectangle';
import { createRectangleRing } from '../../core/meshBuilder';
import { getDistanceFromCenter, type Point } from '../../core/path';
import type { Scenery } from '../../core/scenery';
import type { FacilityLayout, SiteLayout } from '../../layout/siteLayout';
import { addHealthCenter } from './healthCenter';
import { addMosque } from './mosque';
import { addPark, addParkPaths } from './park';
import { addSchool } from './school';

/** Each model fills this plot, with its front towards positive z, and is scaled to the real one. */
const MODEL_PLOT_SIZE_M: Point = [64, 50];
const MAX_SCALE = 1.35;
const DETAIL_RADIUS_M = 700;
const MODELS = { school: addSchool, mosque: addMosque, health: addHealthCenter };

function addBuiltFacility(
  scenery: Scenery,
  layout: SiteLayout,
  facility: FacilityLayout,
  addModel: typeof addSchool,
) {
  const { plot, heightM } = facility;
  const [lengthM, widthM] = MODEL_PLOT_SIZE_M;
  const scale = Math.min(MAX_SCALE, plot.lengthM / lengthM, plot.widthM / widthM);
  const options = {
    heightM: heightM === null ? null : heightM / scale,
    isDetailed: getDistanceFromCenter(plot.center) < DETAIL_RADIUS_M,
  };
  const addShapes = () => {
    scenery.builders.ground.addArea([createRectangleRing([0, 0], lengthM, widthM)], 0, {
      color: '#c9c1b1',
    });
    for (const x of [-20, 0, 20]) scenery.addLightPool([x, 0, 14], 24 * scale);
    addModel(scenery, options);
  };
  scenery.addInFrame(plot, addShapes, scale);
  const grounds = createRectangleRing([0, 0], scale * lengthM, scale * widthM);
  layout.obstacles.addArea(
    grounds.map((corner) => getPointInRectangle(plot, corner)),
    1,
  );
}

export function addFacilities(scenery: Scenery, layout: SiteLayout): void {
  addParkPaths(scenery, layout);
  for (const facility of layout.facilities) {
    if (facility.kind === 'park') addPark(scenery, layout, facility.plot);
    else addBuiltFacility(scenery, layout, facility, MODELS[facility.kind]);
  }
}
