import { type Camera, Group, Mesh, type Scene, type Texture } from 'three';

import type { SceneSettings } from '../src/domain/scene/messages';
import type { SceneSite } from '../src/domain/scene/site';
import type { CameraPose } from './core/cameraRig';
import type { Fleet } from './core/fleet';
import { Scenery } from './core/scenery';
import { addBridge } from './elements/bridges/bridge';
import { addBuildings } from './elements/buildings';
import { addCanal } from './elements/canal';
import { addFacilities } from './elements/facilities/facilities';
import { addParcels, addStreetBed, addTerrain } from './elements/ground';
import { Labels } from './elements/labels';
import { createLightMap } from './elements/lightMap';
import { createShips } from './elements/ships';
import { addStreets } from './elements/streets';
import { addSubject } from './elements/subject';
import { addTrees } from './elements/trees';
import { createBridgeTraffic, createStreetTraffic } from './elements/vehicles';
import { addHedges } from './elements/yards';
import { getOpeningPose } from './layout/openingPose';
import { createSiteLayout, type SiteLayout } from './layout/siteLayout';
import { uniforms } from './materials/uniforms';

/** The meshes, traffic and labels of one site, with the site's centre as the origin. */
export class SiteModel {
  readonly layout: SiteLayout;
  readonly pose: CameraPose;
  private readonly group = new Group();
  private readonly streetFleets: Fleet[];
  private readonly fleets: Fleet[];
  private readonly lightMap: Texture;
  private readonly labels: Labels;

  constructor(site: SceneSite) {
    const layout = createSiteLayout(site);
    const scenery = new Scenery();
    // The ground has no depth test: each call paints over the earlier ones.
    addTerrain(scenery);
    addStreetBed(scenery, layout);
    addParcels(scenery, layout);
    addStreets(scenery, layout);
    addCanal(scenery, layout);
    addFacilities(scenery, layout);
    addHedges(scenery, layout);
    addSubject(scenery, layout);
    addBuildings(scenery, layout);
    layout.bridges.forEach((bridge) => addBridge(scenery, layout, bridge));
    addTrees(scenery, layout);

    this.layout = layout;
    this.pose = getOpeningPose(layout, site.focus);
    this.streetFleets = createStreetTraffic(layout);
    this.fleets = [...this.streetFleets, ...createBridgeTraffic(layout), ...createShips(layout)];
    this.lightMap = createLightMap(scenery, layout);
    this.labels = new Labels(site.labels, layout);
    this.group.add(...scenery.createMeshes(), ...this.fleets.map((fleet) => fleet.group));
  }

  attach(scene: Scene): void {
    scene.add(this.group);
    uniforms.lightMap.value = this.lightMap;
    this.labels.attach();
  }

  update(camera: Camera, settings: SceneSettings): void {
    for (const fleet of this.streetFleets) fleet.group.visible = settings.isRoadLayerOn;
    for (const fleet of this.fleets) fleet.update(uniforms.time.value);
    this.labels.update(camera, settings.insets);
  }

  dispose(): void {
    this.group.removeFromParent();
    this.group.traverse((object) => {
      if (object instanceof Mesh) (object as Mesh).geometry.dispose();
    });
    this.fleets.forEach((fleet) => fleet.dispose());
    this.lightMap.dispose();
    this.labels.remove();
  }
}
