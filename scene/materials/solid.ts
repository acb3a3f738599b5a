import { createMaterial } from './createMaterial';

/** For facades, the parameter is a whole number that selects the variant and the lit windows. */
export const SolidPattern = {
  plain: 0,
  /** Takes a vehicle's own colour. */
  painted: 1,
  roofTiles: 2,
  flatRoof: 3,
  /** Glows at night, in proportion to the parameter. */
  floodlit: 4,
  /** A ribbed metal roof with rows of skylights. */
  skylights: 5,
  foliage: 6,
  /** This pattern and the later ones have windows. */
  apartments: 7,
  curtainWall: 8,
  ribbonWindows: 9,
  /** This pattern and the later ones have every window lit at night. */
  shopfront: 10,
  archedWindows: 11,
  /** The blue curtain wall of the building mass. */
  highlighted: 12,
  cabinWindows: 13,
  /** Ribbed cladding, with loading doors below and a row of windows above. */
  warehouse: 14,
} as const;

export const solidMaterial = createMaterial({
  lights: true,
  patterns: SolidPattern,
  fragmentShader: /* glsl */ `
    float getPanel(vec2 footprint, vec2 across, vec2 upward) {
      return getStripe(vSurface.x, footprint.x, across.x, across.y)
        * getStripe(vSurface.y, footprint.y, upward.x, upward.y);
    }

    // Returns the share of glass, and draws frames and wall panels into "albedo".
    float drawFacade(int pattern, float seed, vec2 footprint, inout vec3 albedo) {
      vec2 cell = vSurface.xy;
      if (pattern == APARTMENTS) {
        float variant = getHash(vec2(seed, 3.0));
        bool isTall = mod(floor(cell.x) + seed, variant < 0.5 ? 3.0 : 2.0) < 0.5;
        vec2 across = isTall ? vec2(0.16, 0.84) : vec2(0.29, 0.71);
        vec2 upward = vec2(isTall ? 0.1 : 0.34, 0.8);
        vec3 accent = variant < 0.35 ? vec3(0.62, 0.42, 0.3) : vec3(0.55, 0.55, 0.57);
        if (isTall && variant < 0.7) albedo *= accent;
        if (cell.y < 1.0) albedo *= 0.78;
        albedo *= 1.0 - 0.16 * getStripe(cell.y, footprint.y, 0.93, 1.0);
        vec2 frame = vec2(-0.035, 0.035);
        albedo = mix(albedo, vec3(0.8), getPanel(footprint, across + frame, upward + frame));
        return getPanel(footprint, across, upward) - getPanel(footprint, vec2(0.485, 0.515),
          upward);
      }
      if (pattern == RIBBON_WINDOWS) return getPanel(footprint, vec2(0.04, 0.96), vec2(0.32, 0.8));
      if (pattern == CABIN_WINDOWS) return getPanel(footprint, vec2(0.16, 0.84), vec2(0.3, 0.76));
      if (pattern == WAREHOUSE) {
        albedo *= 1.0 - 0.2 * getStripe(cell.x * 6.0, footprint.x * 6.0, 0.0, 0.3);
        vec3 livery = 0.22 + 0.2 * cos(PI2 * (getHash(vec2(seed, 2.0)) + vec3(0.0, 0.15, 0.3)));
        albedo = mix(albedo, livery, getStripe(cell.y, footprint.y, 0.86, 1.0));
        albedo = mix(albedo, 0.6 * livery, getPanel(footprint, vec2(0.22, 0.78), vec2(0.0, 0.4)));
        return getPanel(footprint, vec2(0.1, 0.9), vec2(0.66, 0.75));
      }
      if (pattern == SHOPFRONT) {
        vec3 signboard = 0.3 + 0.26
          * cos(PI2 * (getHash(vec2(floor(cell.x / 2.0), seed)) + vec3(0.0, 0.2, 0.4)));
        albedo = mix(albedo, signboard, getPanel(footprint, vec2(0.06, 0.94), vec2(0.74, 0.92)));
        return getPanel(footprint, vec2(0.08, 0.92), vec2(0.04, 0.7));
      }
      if (pattern == ARCHED_WINDOWS) {
        vec2 inner = fract(cell) - vec2(0.5, 0.6);
        float edge = max(length(vec2(inner.x, 1.5 * max(inner.y, 0.0))) - 0.22, -0.38 - inner.y);
        return saturate(0.5 - edge / max(footprint.x, footprint.y));
      }
      return getPanel(footprint, vec2(0.04, 0.96), vec2(0.17, 0.98));
    }

    vec3 getWindowLight(int pattern, float seed, vec2 footprint) {
      vec2 room = floor(vSurface.xy / vec2(pattern == CURTAIN_WALL ? 3.0 : 1.0, 1.0));
      float draw = getHash(room + seed * vec2(7.0, 13.0));
      float tone = getHash(room.yx + seed + 5.0);
      float litRatio = pattern >= SHOPFRONT ? 1.0 : 0.24 + 0.3 * getHash(vec2(seed, 9.0));
      vec3 color = tone < 0.8 ? mix(vec3(1.1, 0.42, 0.1), vec3(1.1, 0.68, 0.28), tone)
        : vec3(0.42, 0.58, 0.72);
      if (pattern == ARCHED_WINDOWS) color = vec3(1.0, 0.62, 0.22);
      if (pattern == HIGHLIGHTED) color = mix(vec3(0.06, 0.36, 1.2), vec3(0.2, 0.62, 1.3), tone);
      // Rooms light up one after another through the dusk.
      vec3 light = color * step(draw + 0.001, litRatio * night * 1.01)
        * (0.55 + 0.9 * fract(tone * 7.0));
      light *= 0.55 + 0.7 * fract(vSurface.y);
      vec3 average = vec3(1.0, 0.6, 0.28) * litRatio * night;
      return mix(light, average, smoothstep(0.7, 1.8, max(footprint.x, footprint.y)));
    }

    void main() {
      int pattern = getPattern();
      float seed = floor(vSurface.w + 0.5);
      vec2 footprint = fwidth(vSurface.xy) + 0.0001;
      vec3 normal = normalize(gl_FrontFacing ? vNormal : -vNormal);
      vec3 albedo = vColor * (0.88 + 0.24 * getNoise(vPosition.xz + vPosition.y, 47.0));
      float grain = getNoise(vPosition.xz, 9.0);
      float glass = 0.0;
      float skylight = 0.0;
      if (pattern == ROOF_TILES) {
        albedo *= (0.7 + 0.6 * grain)
          * (1.0 - 0.3 * getStripe(vSurface.y * 2.0, footprint.y * 2.0, 0.0, 0.3));
      } else if (pattern == FLAT_ROOF) {
        albedo *= 0.85 + 0.3 * grain;
      } else if (pattern == FOLIAGE) {
        albedo *= 2.0 * getNoise(vPosition.xz + vPosition.y, 7.0);
      } else if (pattern == SKYLIGHTS) {
        albedo *= 1.0 - 0.15 * getStripe(vSurface.x, footprint.x, 0.0, 0.25);
        skylight = getStripe(vSurface.x / 12.0, footprint.x / 12.0, 0.42, 0.58)
          * getStripe(vSurface.y / 18.0, footprint.y / 18.0, 0.15, 0.85);
        albedo = mix(albedo, vec3(0.12, 0.2, 0.28), skylight);
      } else if (pattern >= APARTMENTS) {
        glass = drawFacade(pattern, seed, footprint, albedo);
      }

      float sunlight = getSunlight(vPosition, normal);
      float lampLight = 1.1 * getGroundLight(vPosition + normal * 3.0).g * exp(-vPosition.y / 7.0)
        + 0.035;
      float skyVisibility = mix(0.55, 1.0, max(smoothstep(0.0, 9.0, vPosition.y), normal.y));
      vec3 irradiance = getIrradiance(normal, sunlight, skyVisibility, lampLight);
      vec3 color = albedo * irradiance + 0.3 * LAMP_COLOR * skylight * night;
      if (pattern == FLOODLIT) {
        color += albedo * vec3(1.0, 0.85, 0.66) * vSurface.w * night
          * (0.75 + 0.25 * normal.x - 0.3 * normal.y);
      }
      if (pattern == ARCHED_WINDOWS || pattern == CABIN_WINDOWS) {
        color += albedo * LAMP_COLOR * 0.4 * night;
      }

      if (glass > 0.0) {
        vec3 view = normalize(vPosition - cameraPosition);
        vec3 mirrored = reflect(view, normal);
        float pane = mix(getHash(floor(vSurface.xy) + seed), 0.5, saturate(footprint.x));
        bool isGlazed = pattern == CURTAIN_WALL || pattern == HIGHLIGHTED;
        float reflectance = (isGlazed ? 0.1 : 0.05) + 0.16 * pow2(pane)
          + 0.5 * pow4(1.0 + dot(view, normal));
        vec3 tint = pattern == HIGHLIGHTED ? vec3(0.008, 0.1, 0.5)
          : mix(vec3(0.02, 0.03, 0.04), vec3(0.03, 0.06, 0.05), getHash(vec2(seed)));
        // Some windows have their blinds half down.
        float blind = step(0.72, pane) * step(0.55, fract(vSurface.y))
          * float(pattern <= RIBBON_WINDOWS);
        vec3 glassColor = mix(tint, vec3(0.3, 0.28, 0.24), blind) * irradiance
          + reflectance * getSkyColor(vec3(mirrored.x, abs(mirrored.y) * 0.7, mirrored.z))
          + lightColor * sunlight * pow(max(dot(mirrored, lightDirection), 0.0), 90.0);
        glassColor *= 1.0 - 0.45 * getStripe(vSurface.y, footprint.y, 0.7, 0.82) * float(!isGlazed);
        color = mix(color, glassColor + 1.05 * getWindowLight(pattern, seed, footprint), glass);
      }
      gl_FragColor = vec4(finishColor(color), 1.0);
    }
  `,
});
