/** Sun, sky and lamp light, for the fragment shaders of lit materials. */
export const LIGHTING_GLSL = /* glsl */ `
  #include <shadowmap_pars_fragment>

  uniform mat4 directionalShadowMatrix[1];
  uniform sampler2D lightMap;

  const vec3 LAMP_COLOR = vec3(1.0, 0.6, 0.26);

  // 1 in full sun. Shadows fade out towards the border of the shadow map.
  float getSunlight(vec3 position, vec3 normal) {
    DirectionalLightShadow shadow = directionalLightShadows[0];
    vec3 biased = position + normal * shadow.shadowNormalBias;
    vec4 coordinates = directionalShadowMatrix[0] * vec4(biased, 1.0);
    vec2 border = 1.0 - smoothstep(0.42, 0.5, abs(coordinates.xy - 0.5));
    return getShadow(
      directionalShadowMap[0], shadow.shadowMapSize, border.x * border.y,
      shadow.shadowBias, shadow.shadowRadius, coordinates
    );
  }

  // Red: how much nearby buildings and trees hide the sky. Green: lamp light.
  vec2 getGroundLight(vec3 position) {
    vec2 coordinates = position.xz / (2.0 * SITE_RADIUS) + 0.5;
    return texture2D(lightMap, coordinates).rg * step(length(position.xz), SITE_RADIUS);
  }

  vec3 getIrradiance(vec3 normal, float sunlight, float skyVisibility, float lampLight) {
    vec3 bounce = ambientColor * 0.45 + lightColor * vec3(0.17, 0.15, 0.11) * lightDirection.y;
    vec3 sky = ambientColor + 0.1 * sunGlowColor * max(dot(normal, sunDirection), 0.0);
    return mix(bounce, sky, normal.y * 0.4 + 0.6) * skyVisibility
      + lightColor * max(dot(normal, lightDirection), 0.0) * sunlight
      + LAMP_COLOR * lampLight * night;
  }
`;
