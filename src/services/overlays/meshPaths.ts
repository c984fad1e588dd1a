import { clampValue } from '../../utils/clampValue';
import { createContrastStrokes, formatPoint } from './strokes';
import type { FaceMesh, OverlayPath } from './types';

const SHADE_COUNT = 16;
const DARKEST_GRAY = 40;
const LIGHTEST_GRAY = 250;
/** The share of a triangle's brightness that comes from its depth. Its slope gives the rest. */
const DEPTH_WEIGHT = 0.35;
/** A unit vector towards a light above and to the left of the camera. */
const LIGHT_DIRECTION = { x: -0.36, y: -0.48, z: -0.8 };
const WIRE_WIDTH_RATIO = 1 / 280;
const MIN_WIRE_WIDTH = 0.15;

interface Vector {
  x: number;
  y: number;
  z: number;
}

interface Vertex extends Vector {
  /** `x` and `y` as path data. */
  point: string;
}

interface Triangle {
  vertices: [Vertex, Vertex, Vertex];
  normal: Vector;
}

function computeNormal(a: Vector, b: Vector, c: Vector): Vector {
  return {
    x: (b.y - a.y) * (c.z - a.z) - (b.z - a.z) * (c.y - a.y),
    y: (b.z - a.z) * (c.x - a.x) - (b.x - a.x) * (c.z - a.z),
    z: (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x),
  };
}

/** Omits the far side of a turned head, whose triangles wind the opposite way to the rest. */
function getVisibleTriangles({ landmarks, triangles }: FaceMesh): Triangle[] {
  const vertices = landmarks.map(([x = 0, y = 0, z = 0]) => ({
    x,
    y,
    z,
    point: formatPoint(x, y),
  }));
  const allTriangles = triangles.flatMap((indices): Triangle[] => {
    const [a, b, c] = indices.map(index => vertices[index]);
    return a && b && c ? [{ vertices: [a, b, c], normal: computeNormal(a, b, c) }] : [];
  });
  const signedArea = allTriangles.reduce((sum, { normal }) => sum + normal.z, 0);
  return allTriangles.filter(({ normal }) => normal.z * signedArea > 0);
}

/** The diffuse reflection, from 0 to 1, of the side that faces the camera. */
function computeIllumination({ x, y, z }: Vector): number {
  const dotProduct = x * LIGHT_DIRECTION.x + y * LIGHT_DIRECTION.y + z * LIGHT_DIRECTION.z;
  return Math.max(0, (-Math.sign(z) * dotProduct) / Math.hypot(x, y, z));
}

function computeDepth({ vertices: [a, b, c] }: Triangle): number {
  return (a.z + b.z + c.z) / 3;
}

/** One path for each shade of grey. */
function createSurfacePaths(triangles: Triangle[], seamWidth: number): OverlayPath[] {
  const depths = triangles.map(computeDepth);
  const maxDepth = Math.max(...depths);
  const depthRange = maxDepth - Math.min(...depths) || 1;

  const pathDataByGray = new Map<number, string>();
  for (const triangle of triangles) {
    const proximity = (maxDepth - computeDepth(triangle)) / depthRange;
    const brightness =
      DEPTH_WEIGHT * proximity + (1 - DEPTH_WEIGHT) * computeIllumination(triangle.normal);
    const shade = Math.round(brightness * (SHADE_COUNT - 1)) / (SHADE_COUNT - 1);
    const gray = Math.round(DARKEST_GRAY + shade * (LIGHTEST_GRAY - DARKEST_GRAY));
    const outline = `M${triangle.vertices.map(vertex => vertex.point).join('L')}Z`;
    pathDataByGray.set(gray, (pathDataByGray.get(gray) ?? '') + outline);
  }

  return Array.from(pathDataByGray, ([gray, d]) => {
    const color = `rgb(${gray}, ${gray}, ${gray})`;
    // The stroke covers the seams that antialiasing leaves between adjacent triangles.
    return { d, fill: color, stroke: color, strokeWidth: seamWidth };
  });
}

/** Draws an edge that two triangles share once. */
function createWireframePaths(triangles: Triangle[], wireWidth: number): OverlayPath[] {
  const formatEdge = (start: Vertex, end: Vertex) =>
    `M${[start.point, end.point].sort().join('L')}`;
  const edges = triangles.flatMap(({ vertices: [a, b, c] }) => [
    formatEdge(a, b),
    formatEdge(b, c),
    formatEdge(c, a),
  ]);
  return createContrastStrokes([...new Set(edges)].join(''), wireWidth);
}

/** `mesh.landmarks` and `faceWidth` are in frame units. */
export function createMeshPaths(mesh: FaceMesh, faceWidth: number): OverlayPath[] {
  const createPaths = mesh.style === 'mesh' ? createSurfacePaths : createWireframePaths;
  return createPaths(
    getVisibleTriangles(mesh),
    clampValue(faceWidth * WIRE_WIDTH_RATIO, MIN_WIRE_WIDTH, 1),
  );
}
