// Playback, X-ray and filtering change only uniforms, so a frame uploads no buffer.
import { ShaderMaterial, Vector2 } from 'three';

const VERTEX_SHADER = /* glsl */ `
  uniform float stepsOnBoard;
  uniform vec2 visibleUnits;
  uniform vec2 focusedUnits;
  uniform float focusLightening;
  uniform float contextMuting;

  attribute vec2 facePosition;
  attribute float brightness;
  attribute float curvature;
  attribute vec3 unitCenter;
  attribute vec3 unitSize;
  attribute vec3 unitColor;
  attribute float unitIndex;
  // The values of stepsOnBoard at which the slide starts and ends, and its length.
  attribute vec3 unitSlide;

  varying vec2 vFacePosition;
  varying vec3 vColor;
  varying float vFacing;

  bool isUnitIn(vec2 range) {
    return unitIndex >= range.x && unitIndex < range.y;
  }

  void main() {
    float slideRatio = clamp((stepsOnBoard - unitSlide.x) / (unitSlide.y - unitSlide.x), 0.0, 1.0);
    float remainder = 1.0 - slideRatio;
    // A hidden unit collapses to a point, and a sliding one grows while it is outside the door.
    float scale = isUnitIn(visibleUnits) ? smoothstep(0.0, 0.06, slideRatio) : 0.0;
    vec3 point = unitCenter + position * unitSize * scale;
    point.x += remainder * remainder * unitSlide.z;

    vec3 color = isUnitIn(focusedUnits)
      ? unitColor + focusLightening * (0.2 + unitColor)
      : mix(unitColor, vec3(0.84, 0.86, 0.89), contextMuting);
    vColor = color * min(brightness, 1.0) + max(brightness - 1.0, 0.0) * (1.0 - 0.5 * color);
    vFacePosition = facePosition;
    vFacing = mix(1.0, dot(normal, normalize(cameraPosition - point)), curvature);
    gl_Position = projectionMatrix * viewMatrix * vec4(point, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  uniform float edgeWidthPx;
  uniform float edgeBrightness;
  uniform float faceOpacity;
  uniform float edgeOpacity;

  varying vec2 vFacePosition;
  varying vec3 vColor;
  varying float vFacing;

  void main() {
    vec2 halfSizePx = 1.0 / max(fwidth(vFacePosition), 1e-5);
    vec2 distancePx = (1.0 - abs(vFacePosition)) * halfSizePx;
    // An edge takes a limited share of a small face, which so keeps its color.
    vec2 widthPx = min(vec2(edgeWidthPx), 0.14 * halfSizePx);
    vec2 edges = 1.0 - smoothstep(widthPx - 0.6, widthPx + 0.6, distancePx);
    float silhouette = 1.0 - smoothstep(0.1, 0.6, vFacing);
    float edge = max(max(edges.x, edges.y), 0.8 * silhouette);
    gl_FragColor = vec4(vColor * mix(1.0, edgeBrightness, edge), mix(faceOpacity, edgeOpacity, edge));
  }
`;

function createUnitMaterial(look: {
  edgeBrightness: number;
  faceOpacity: number;
  edgeOpacity: number;
}) {
  return new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    // Solid units are in the transparent pass too, so that the selected one covers the faded ones.
    transparent: true,
    depthWrite: look.faceOpacity === 1,
    uniforms: {
      stepsOnBoard: { value: 0 },
      visibleUnits: { value: new Vector2() },
      focusedUnits: { value: new Vector2() },
      focusLightening: { value: 0 },
      contextMuting: { value: 0 },
      edgeWidthPx: { value: 1 },
      edgeBrightness: { value: look.edgeBrightness },
      faceOpacity: { value: look.faceOpacity },
      edgeOpacity: { value: look.edgeOpacity },
    },
  });
}

export function createSolidMaterial(): ShaderMaterial {
  return createUnitMaterial({ edgeBrightness: 0.45, faceOpacity: 1, edgeOpacity: 1 });
}

/** Faces add up along a line of sight, so each is fainter in a load of many units. */
export function createFadedMaterial(unitCount: number): ShaderMaterial {
  const layerCount = Math.max(Math.cbrt(unitCount), 2);
  return createUnitMaterial({
    edgeBrightness: 1.3,
    faceOpacity: 0.2 / layerCount,
    edgeOpacity: 0.9 / layerCount,
  });
}
