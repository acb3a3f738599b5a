import { createMaterial } from './createMaterial';

export const GroundPattern = {
  paving: 0,
  countryside: 1,
  grass: 2,
  /** Grass, tinted with the vertex colour while the zoning layer is on. */
  zonedGrass: 3,
  zonedPaving: 4,
  asphalt: 5,
  /** Asphalt with lane markings. The parameter is the width of a lane. */
  lanes: 6,
  /** As `lanes`, with its own lamps and whatever the road layer. */
  bridgeLanes: 7,
  crossing: 8,
  railway: 9,
  rocks: 10,
  /** Keeps its colour at night. */
  luminous: 11,
  /** Has the vertex colour while the zoning layer is on. */
  zonedBorder: 12,
  tiles: 13,
} as const;

/** Distance between the lamps along a bridge deck. */
export const DECK_LAMP_SPACING_M = 36;

const fragmentShader = /* glsl */ `
  uniform float roadLayer;
  uniform float zoningLayer;

  const vec3 PAVEMENT_COLOR = vec3(0.4, 0.385, 0.355);
  const vec3 MARKING_COLOR = vec3(0.7);

  vec3 getFieldColor(vec2 point, float patches) {
    vec2 turned = mat2(0.87, 0.5, -0.5, 0.87) * point + 90.0 * patches;
    float row = floor(turned.y / 150.0);
    float crop = getHash(vec2(floor(turned.x / 230.0 + getHash(vec2(row, 1.0))), row));
    vec3 green = mix(vec3(0.07, 0.125, 0.04), vec3(0.16, 0.21, 0.07), fract(crop * 5.0));
    return crop < 0.75 ? green : vec3(0.27, 0.235, 0.115);
  }

  float getLaneMarkings(vec2 footprint, float laneWidth) {
    float lane = abs(vSurface.y) / laneWidth;
    float line = getStripe(lane + 0.5, footprint.y / laneWidth, 0.475, 0.525);
    return line * getStripe(vSurface.x / 8.0, footprint.x / 8.0, 0.3, 0.72);
  }

  void main() {
    int pattern = getPattern();
    vec2 point = vPosition.xz;
    vec2 footprint = fwidth(vSurface.xy);
    float patches = getNoise(point, 2300.0);
    float mottle = getNoise(point, 130.0);
    float grain = getNoise(point, 11.0);
    vec2 groundLight = getGroundLight(vPosition);
    vec3 grass = mix(vec3(0.04, 0.105, 0.028), vec3(0.145, 0.205, 0.06), mottle)
      * (0.8 + 0.4 * grain);
    vec3 asphalt = vec3(0.07, 0.073, 0.08) * (0.75 + 0.35 * mottle + 0.15 * grain);

    vec3 albedo = vColor * (0.86 + 0.14 * mottle + 0.14 * grain);
    if (pattern == GRASS) {
      albedo = grass;
    } else if (pattern == ZONED_GRASS) {
      // Seen from high above, where the borders are too thin to read, the tint is stronger.
      float tint = mix(0.09, 0.42, smoothstep(120.0, 520.0, cameraPosition.y));
      albedo = mix(grass, albedo * 0.42, tint * zoningLayer);
    } else if (pattern == ZONED_PAVING) {
      albedo = mix(PAVEMENT_COLOR * (0.7 + 0.3 * grain), albedo * 0.5, 0.3 * zoningLayer);
    } else if (pattern == ZONED_BORDER) {
      albedo = mix(PAVEMENT_COLOR, albedo * 0.55, 0.8 * zoningLayer);
    } else if (pattern == TILES) {
      vec2 tile = vSurface.xy / 2.4;
      albedo *= 0.75 + 0.25 * getStripe(tile.x, footprint.x / 2.4, 0.04, 0.96)
        * getStripe(tile.y, footprint.y / 2.4, 0.04, 0.96);
    } else if (pattern >= ASPHALT && pattern <= CROSSING) {
      float marking = pattern == ASPHALT ? 0.0
        : pattern == CROSSING ? getStripe(vSurface.y, footprint.y, 0.25, 0.75)
        : getLaneMarkings(footprint, vSurface.w);
      albedo = mix(asphalt, MARKING_COLOR, marking);
      if (pattern != BRIDGE_LANES) albedo = mix(PAVEMENT_COLOR * 0.8, albedo, roadLayer);
    } else if (pattern == RAILWAY) {
      albedo *= 1.0 - 0.4 * getStripe(vSurface.x, footprint.x, 0.0, 0.4);
      albedo = mix(albedo, vec3(0.5),
        getStripe(abs(vSurface.y) / 4.0, footprint.y / 4.0, 0.16, 0.2));
    } else if (pattern == ROCKS) {
      albedo *= 0.2 + 1.6 * grain;
    }
    if (pattern == BRIDGE_LANES) {
      groundLight = vec2(0.0, 0.55 - 0.3
        * cos(PI2 * vSurface.x / ${DECK_LAMP_SPACING_M.toFixed(1)}));
    }
    float outside = pattern == COUNTRYSIDE ? 1.0
      : smoothstep(0.9 * SITE_RADIUS, SITE_RADIUS, length(point));
    albedo = mix(albedo, getFieldColor(point, patches) * (0.8 + 0.4 * mottle), outside);

    vec3 up = vec3(0.0, 1.0, 0.0);
    float sunlight = getSunlight(vPosition, up) * (1.0 - 0.3 * groundLight.r);
    vec3 color = albedo * getIrradiance(up, sunlight, 1.0 - 0.7 * groundLight.r, 0.0);
    // Lamps light dark asphalt and pale paving more evenly than their albedos suggest.
    color += mix(albedo, vec3(0.16), 0.45) * LAMP_COLOR * night
      * (2.6 * pow2(groundLight.g) + 0.015);
    if (pattern == LUMINOUS) color += 0.3 * albedo * night;
    gl_FragColor = vec4(finishColor(color), 1.0);
  }
`;

const options = { lights: true, patterns: GroundPattern, fragmentShader };

/** Drawn first and in the order of its triangles, so that coplanar layers cannot z-fight. */
export const groundMaterial = createMaterial({ ...options, depthTest: false });

/** The same patterns for surfaces above the ground, such as bridge decks. */
export const pavingMaterial = createMaterial(options);
