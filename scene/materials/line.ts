import { createMaterial } from './createMaterial';

/** The parameter is the line's width: in metres for a cable, in pixels for an outline. */
export const LinePattern = {
  /** Grey steel by day, and lit in the vertex colour at night. */
  cable: 0,
  outline: 1,
} as const;

const vertexShader = /* glsl */ `
  varying float vCoverage;

  void main() {
    setVaryings();
    vec4 viewPosition = viewMatrix * vec4(vPosition, 1.0);
    float pixelSize = abs(getMetresPerPixel(viewPosition));
    bool isCable = int(surface.z) == CABLE;
    // A cable thinner than a pixel is drawn wider and fainter. At night it also has a halo.
    float width = isCable ? max(surface.w, 1.2 * pixelSize) : surface.w * pixelSize;
    vCoverage = isCable ? sqrt(surface.w / width) : 1.0;
    if (isCable) width *= 1.0 + 3.5 * night;
    vec3 side = normalize(cross(mat3(viewMatrix) * vNormal, viewPosition.xyz));
    viewPosition.xyz += side * surface.y * width / 2.0;
    viewPosition.xyz -= normalize(viewPosition.xyz) * 0.4;
    gl_Position = projectionMatrix * viewPosition;
  }
`;

const fragmentShader = /* glsl */ `
  varying float vCoverage;
  uniform float opacity;

  void main() {
    if (getPattern() == OUTLINE) {
      gl_FragColor = vec4(pow(vColor, vec3(1.0 / 2.2)), 1.0) * opacity;
      return;
    }
    // Thin stays are dark, to stand out against the sky; main cables are painted white.
    float albedo = vSurface.w > 1.0 ? 0.75 : 0.13;
    vec4 steel = vec4(finishColor(albedo * (ambientColor + 0.5 * lightColor)), 1.0) * vCoverage;
    float core = exp(-pow2(vSurface.y * 4.0));
    float halo = 0.3 * pow2(1.0 - abs(vSurface.y));
    float pulse = 0.8 + 0.2 * sin(vPosition.y * 0.05 - time * 1.1);
    vec3 light = (sqrt(vColor) * (core + halo) + 0.14 * core) * pulse * (1.0 - getHaze(vPosition));
    gl_FragColor = mix(steel, vec4(light, 0.7 * (core + halo) * (1.0 - getHaze(vPosition))), night);
  }
`;

const options = {
  transparent: true,
  premultipliedAlpha: true,
  depthWrite: false,
  forceSinglePass: true,
  patterns: LinePattern,
  vertexShader,
  fragmentShader,
};

export const lineMaterial = createMaterial({ ...options, uniforms: { opacity: { value: 1 } } });

/** Shows faintly through whatever stands in front. */
export const overlayLineMaterial = createMaterial({
  ...options,
  depthTest: false,
  uniforms: { opacity: { value: 0.45 } },
});
