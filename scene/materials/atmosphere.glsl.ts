import { SITE_RADIUS_M } from '../../src/domain/scene/site';

/** Sky colour, haze, tone mapping and pattern helpers, for every fragment shader. */
export const ATMOSPHERE_GLSL = /* glsl */ `
  #include <common>

  uniform float time;
  uniform float night;
  uniform float flightHaze;
  uniform vec3 sunDirection;
  uniform vec3 lightDirection;
  uniform vec3 lightColor;
  uniform vec3 ambientColor;
  uniform vec3 zenithColor;
  uniform vec3 horizonColor;
  uniform vec3 sunGlowColor;
  uniform sampler2D noiseMap;

  const float SITE_RADIUS = ${SITE_RADIUS_M.toFixed(1)};

  int getPattern() {
    return int(vSurface.z + 0.5);
  }

  float getHash(vec2 cell) {
    vec3 mixed = fract(cell.xyx * 0.1031);
    mixed += dot(mixed, mixed.yzx + 33.33);
    return fract((mixed.x + mixed.y) * mixed.z);
  }

  float getNoise(vec2 point, float period) {
    return texture2D(noiseMap, point / period).b;
  }

  // 1 below "low" and 0 above "high". smoothstep is undefined for descending edges.
  float getFalloff(float low, float high, float x) {
    return 1.0 - smoothstep(low, high, x);
  }

  // The share of a pixel, "footprint" wide, in which fract(x) lies between "low" and "high".
  float getStripe(float x, float footprint, float low, float high) {
    vec2 ends = x + vec2(-0.5, 0.5) * max(footprint, 0.001);
    vec2 integral = floor(ends) * (high - low) + clamp(fract(ends), low, high);
    return (integral.y - integral.x) / max(footprint, 0.001);
  }

  vec3 getSkyColor(vec3 direction) {
    float height = max(direction.y, 0.0);
    float towardsSun = dot(direction, sunDirection) * 0.5 + 0.5;
    float glow = pow2(pow4(towardsSun)) * exp(-height * 4.5)
      + 0.22 * towardsSun * exp(-height * 9.0);
    return mix(zenithColor, horizonColor, exp(-height * 7.5)) + sunGlowColor * glow;
  }

  vec3 getHazeColor(vec3 direction) {
    return getSkyColor(normalize(vec3(direction.x, 0.0001, direction.z)));
  }

  // Haze grows with the distance from the camera, and over the edge of the site's data.
  float getHaze(vec3 position) {
    float depth = pow(distance(position, cameraPosition) / 4300.0, 1.8);
    float edge = smoothstep(0.7 * SITE_RADIUS, 1.3 * SITE_RADIUS, length(position.xz));
    return 1.0 - exp(-depth - 0.35 * edge - 4.0 * flightHaze);
  }

  // Applies the ACES curve and the display's gamma, with dithering against banding.
  vec3 toDisplayColor(vec3 color) {
    color *= 0.72;
    color = saturate(color * (2.51 * color + 0.03) / (color * (2.43 * color + 0.59) + 0.14));
    return pow(color, vec3(1.0 / 2.2)) + (getHash(gl_FragCoord.xy) - 0.5) / 255.0;
  }

  vec3 finishColor(vec3 color) {
    return toDisplayColor(mix(color, getHazeColor(vPosition - cameraPosition), getHaze(vPosition)));
  }
`;
