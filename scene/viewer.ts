import { Scene, type WebGLRenderer } from 'three';

import type { SceneCommand, SceneEvent, SceneSettings } from '../src/domain/scene/messages';
import type { SceneSite } from '../src/domain/scene/site';
import { CameraRig } from './core/cameraRig';
import { ResolutionController } from './core/resolutionController';
import { Daylight } from './elements/daylight';
import { Reflection } from './elements/reflection';
import { createSky } from './elements/sky';
import { uniforms } from './materials/uniforms';
import { SiteModel } from './siteModel';

/** The site changes halfway through a flight, while the haze is thickest. */
const SITE_SWAP_PROGRESS = 0.5;

/** Executes the app's commands and runs the frame loop. */
export class Viewer {
  private readonly scene = new Scene();
  private readonly rig = new CameraRig();
  private readonly daylight = new Daylight();
  private readonly reflection = new Reflection();
  private readonly resolution = new ResolutionController(Math.min(devicePixelRatio, 2));
  private settings: SceneSettings | null = null;
  private site: SiteModel | null = null;
  private nextSite: SiteModel | null = null;
  private isFrameRequested = false;
  private previousFrameTimeMs: number | null = null;
  private headingDegrees: number | null = null;

  constructor(
    private readonly renderer: WebGLRenderer,
    private readonly sendEvent: (event: SceneEvent) => void,
  ) {
    renderer.shadowMap.enabled = true;
    renderer.shadowMap.autoUpdate = false;
    renderer.info.autoReset = false;
    this.scene.add(createSky(), this.daylight.light, this.daylight.light.target);
    this.resize();
  }

  execute(command: SceneCommand): void {
    switch (command.type) {
      case 'applySettings':
        this.applySettings(command.settings);
        break;
      case 'showSite':
        this.prepareSite(command.site);
        break;
      case 'moveCamera':
        this.rig.move(command.move);
        break;
      case 'faceNorth':
        this.rig.faceNorth();
        break;
    }
    this.requestFrame();
  }

  resize(): void {
    this.renderer.setDrawingBufferSize(innerWidth, innerHeight, this.resolution.pixelRatio);
    this.reflection.setSize(innerWidth, innerHeight);
    uniforms.viewportSize.value.set(innerWidth, innerHeight);
    this.requestFrame();
  }

  private applySettings(settings: SceneSettings): void {
    this.settings = settings;
    this.daylight.setSun(settings.sun);
    uniforms.roadLayer.value = Number(settings.isRoadLayerOn);
    uniforms.zoningLayer.value = Number(settings.isZoningLayerOn);
  }

  private prepareSite(site: SceneSite): void {
    this.nextSite?.dispose();
    this.nextSite = new SiteModel(site);
    const origin = this.site?.layout.toPoint(site.center);
    if (origin) this.rig.flyTo(this.nextSite.pose, origin);
    else this.rig.approach(this.nextSite.pose);
    this.previousFrameTimeMs = null;
  }

  private swapSite(nextSite: SiteModel): void {
    this.site?.dispose();
    this.rig.moveOriginToDestination();
    nextSite.attach(this.scene);
    this.daylight.invalidateShadows();
    this.site = nextSite;
    this.nextSite = null;
    this.previousFrameTimeMs = null;
  }

  private requestFrame(): void {
    if (this.isFrameRequested) return;
    this.isFrameRequested = true;
    requestAnimationFrame((timeMs) => {
      this.isFrameRequested = false;
      if (this.settings?.isActive) this.advance(this.settings, timeMs);
      else this.previousFrameTimeMs = null;
    });
  }

  private advance(settings: SceneSettings, timeMs: number): void {
    const frameDurationMs = timeMs - (this.previousFrameTimeMs ?? timeMs);
    this.previousFrameTimeMs = settings.isMotionReduced ? null : timeMs;
    if (this.resolution.recordFrame(frameDurationMs)) this.resize();
    uniforms.time.value += frameDurationMs / 1000;
    this.rig.advance(settings.isMotionReduced ? Infinity : frameDurationMs);

    const canSwap = !this.site || this.rig.flightProgress >= SITE_SWAP_PROGRESS;
    const arrivedSite = canSwap ? this.nextSite : null;
    if (arrivedSite) this.swapSite(arrivedSite);
    if (!this.site) return;
    this.render(this.site, settings);

    if (arrivedSite) {
      const { calls, triangles } = this.renderer.info.render;
      const statistics = { drawCallCount: calls, triangleCount: triangles };
      this.sendEvent({ type: 'siteShown', statistics });
    }
    if (this.headingDegrees !== this.rig.headingDegrees) {
      this.headingDegrees = this.rig.headingDegrees;
      this.sendEvent({ type: 'headingChanged', headingDegrees: this.headingDegrees });
    }
    if (!settings.isMotionReduced) this.requestFrame();
  }

  private render(site: SiteModel, settings: SceneSettings): void {
    const { renderer, scene, rig } = this;
    rig.updateCamera(settings.insets);
    uniforms.flightHaze.value = rig.flightHaze;
    site.update(rig.camera, settings);
    renderer.info.reset();
    if (site.layout.canal) this.reflection.render(renderer, scene, rig.camera);
    // Set after the reflection pass, whose camera sees only some of the shadow casters.
    renderer.shadowMap.needsUpdate = this.daylight.fitShadows(rig.pose);
    renderer.render(scene, rig.camera);
  }
}
