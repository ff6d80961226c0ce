import { mixColors, parseColor, scaleColor, smoothstep } from '../math';
import { createGlow, createMatte, sampleNoise } from './materials';
import {
  type Material,
  type Model,
  type Texture,
  transformModels,
} from './mesh';
import {
  createBlob,
  createEllipsoid,
  createLathe,
  createTube,
  type Lobe,
  projectOntoBlob,
} from './shapes';
import { addScaled, type Vector } from './vector';

const GINGER = parseColor('#eda255');
const STRIPE = parseColor('#c46f30');
const CREAM = parseColor('#fbecd5');
const PINK = createMatte('#ee9c94');
const DARK = { ...createMatte('#33231c'), gloss: 0.9 };
const BLEND_RADIUS = 0.05;

const HEAD_LOBES: Lobe[] = [
  { center: [0, 0.02, 0], radii: [0.44, 0.38, 0.38] },
  { center: [0, -0.1, 0.02], radii: [0.49, 0.25, 0.33] },
  { center: [0, -0.14, 0.28], radii: [0.16, 0.1, 0.13] },
];

const BODY_LOBES: Lobe[] = [
  { center: [0, -0.14, -0.08], radii: [0.48, 0.48, 0.46] },
  { center: [0, 0.3, 0.06], radii: [0.33, 0.48, 0.32] },
  { center: [-0.34, -0.32, 0.04], radii: [0.22, 0.28, 0.32] },
  { center: [0.34, -0.32, 0.04], radii: [0.22, 0.28, 0.32] },
];

/** `getPattern` returns the weights of the dark stripes and of the cream patches. */
function createFur(
  getPattern: Texture<[stripe: number, cream: number]>,
): Material {
  return {
    emission: 0.1,
    getColor(u, v, point) {
      const [stripe, cream] = getPattern(u, v, point);
      const strand = sampleNoise([point[0], point[1] * 0.22, point[2]], 55);
      const coat = mixColors(
        GINGER,
        STRIPE,
        smoothstep(0.2, 0.8, stripe + strand * 0.2),
      );
      return scaleColor(
        mixColors(coat, CREAM, smoothstep(0.3, 0.7, cream + strand * 0.12)),
        1 + strand * 0.035,
      );
    },
  };
}

function getFacePoint(x: number, y: number): Vector {
  return projectOntoBlob(HEAD_LOBES, BLEND_RADIUS, [x, y, 0.4]);
}

/** The ear, eye, mouth and whiskers of one side; `side` is -1 or 1. */
function createFaceHalf(side: number): Model {
  const earProfile = '0.2,0 0.17,0.14 0.09,0.3 0.03,0.38 0,0.39';
  const ear = transformModels(
    {
      position: [side * 0.26, 0.24, 0.06],
      roll: side * 22,
      scale: [1, 1, 0.5],
    },
    createLathe(
      earProfile,
      createFur(() => [0.3, 0]),
    ),
    transformModels(
      { position: [0, 0.04, 0.11], scale: 0.68 },
      createLathe(earProfile, PINK),
    ),
  );
  const eye = transformModels(
    {
      position: addScaled(getFacePoint(side * 0.2, 0.03), [0, 0, -0.012]),
      yaw: side * 22,
      roll: side * -8,
    },
    createEllipsoid([0, 0, 0], [0.088, 0.078, 0.024], DARK),
    createEllipsoid(
      [0, -0.004, 0.008],
      [0.076, 0.068, 0.028],
      createGlow('#a9c95a', 0.3),
    ),
    createEllipsoid([0, 0, 0.022], [0.046, 0.06, 0.022], DARK),
    createEllipsoid([-0.02, 0.026, 0.042], 0.015, createGlow('#ffffff', 1)),
  );
  const mouth = createTube(
    [
      getFacePoint(0, -0.1),
      getFacePoint(side * 0.012, -0.16),
      getFacePoint(side * 0.055, -0.18),
      getFacePoint(side * 0.1, -0.16),
    ],
    [0.007],
    createMatte('#7a4a35'),
  );
  const whiskers = [0.07, -0.02, -0.11].flatMap(rise => {
    const root = getFacePoint(side * 0.16, -0.13 + rise * 0.25);
    return createTube(
      [
        root,
        addScaled(root, [side * 0.24, rise * 0.7, 0.03]),
        addScaled(root, [side * 0.48, rise - 0.03, 0]),
      ],
      [0.006, 0.003],
      createGlow('#fff6e6'),
    );
  });
  return [ear, eye, mouth, whiskers].flat();
}

function createHead(): Model {
  const fur = createFur((_u, _v, [x, y]) => {
    const forehead =
      Math.cos(x * 52) *
      smoothstep(0.1, 0.22, y) *
      smoothstep(0.2, 0.15, Math.abs(x));
    const cheek = Math.cos(y * 48) * smoothstep(0.3, 0.42, Math.abs(x));
    return [
      forehead + cheek,
      smoothstep(
        0.06,
        -0.08,
        y + Math.min(Math.abs(x) * 0.9, 0.1 + Math.abs(x) * 0.25),
      ),
    ];
  });
  return [
    createBlob(HEAD_LOBES, BLEND_RADIUS, fur),
    createEllipsoid(getFacePoint(0, -0.08), [0.046, 0.032, 0.026], PINK),
    createFaceHalf(-1),
    createFaceHalf(1),
  ].flat();
}

/** A seated ginger tabby, about 2.1 high. */
export function createCat(): Model {
  const bodyFur = createFur((_u, _v, [x, y, z]) => [
    Math.sin(y * 27 + Math.abs(x) * 9 + sampleNoise([x, y, z], 4)) *
      smoothstep(0.15, 0.35, Math.abs(x)),
    smoothstep(0.3, 0.05, Math.abs(x) - (y - 0.3) * 0.2) *
      smoothstep(0, 0.2, z),
  ]);
  const legFur = createFur((_u, v) => [
    Math.sin(v * 24) * smoothstep(0.1, 0.3, v),
    smoothstep(0.65, 0.9, v),
  ]);
  const pawFur = createFur(() => [0, 1]);
  const legs = [-1, 1].flatMap(side => [
    createTube(
      [
        [side * 0.18, 0.86, 0.2],
        [side * 0.16, 0.48, 0.37],
        [side * 0.14, 0.1, 0.43],
      ],
      [0.14, 0.115, 0.095],
      legFur,
    ),
    createEllipsoid([side * 0.14, 0.07, 0.5], [0.12, 0.085, 0.14], pawFur),
    createEllipsoid([side * 0.43, 0.07, 0.34], [0.12, 0.08, 0.17], pawFur),
  ]);
  const tailFur = createFur((_u, v) => [
    Math.sin(v * 42),
    smoothstep(0.84, 0.94, v),
  ]);
  return [
    transformModels(
      { position: [0, 0.6, 0] },
      createBlob(BODY_LOBES, BLEND_RADIUS, bodyFur),
    ),
    ...legs,
    createTube(
      '0.3,0.14,-0.3 0.72,0.18,-0.1 0.9,0.5,-0.05 0.78,0.86,-0.05 0.9,1.12,-0.05',
      [0.1, 0.095, 0.085],
      tailFur,
    ),
    transformModels(
      { position: [0, 1.5, 0.16], roll: -8, pitch: -10, yaw: -8 },
      createHead(),
    ),
  ].flat();
}
