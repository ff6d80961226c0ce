import { Box3 } from 'three';

import { Occupancy } from '../geometry/occupancy';
import { Random } from '../math/random';
import { getDirection, vec3 } from '../math/vector';
import { fitCamera, type Frame } from '../renderer/camera';
import type { Mesh, Scene, Size } from '../renderer/types';
import { createBackdrop } from '../studio/backdrop';
import { createRoomLighting } from '../studio/lighting';
import { createPot, type PotOptions } from '../studio/pot';
import { createSoil, getSoilLevel, type SoilMix } from '../studio/soil';
import { createStand } from '../studio/stand';

export interface PlantContext {
  random: Random;
  /** Already holds the pot and its stand. */
  occupancy: Occupancy;
  soilLevel: number;
}

export interface Portrait {
  wallColor: string;
  pot: PotOptions;
  soil?: SoilMix;
  /** Raises the pot on a stool. */
  standHeight?: number;
  /** Radians above the horizon. */
  cameraElevation?: number;
  /** Overrides of the area that plant and pot fill. */
  frame?: Partial<Frame>;
  seed: number;
  /** Leaves may touch within this distance of the centre of the soil. */
  crownRadius?: number;
  createPlant(context: PlantContext): Mesh[];
}

/** Inside the 3:4 centre crop; the 16:10 crop trims only the pot and the highest tips. */
const DEFAULT_FRAME: Frame = {
  left: 0.125,
  right: 0.875,
  top: 0.14,
  bottom: 0.885,
};
const VOXEL_SIZE = 0.012;
const WALL_CLEARANCE = 0.12;

export function createPortraitScene(portrait: Portrait, size: Size): Scene {
  const {
    pot,
    soil = 'compost',
    standHeight = 0,
    crownRadius = 0.24,
  } = portrait;
  const soilLevel = getSoilLevel(pot);
  const crown = vec3(0, soilLevel);
  const container = [
    createPot(pot),
    ...(standHeight > 0 ? createStand(pot.radius * 1.1, standHeight) : []),
  ];
  const occupancy = new Occupancy(
    VOXEL_SIZE,
    position => position.distanceTo(crown) < crownRadius,
  );
  occupancy.add(container);
  const plant = portrait.createPlant({
    random: new Random(portrait.seed),
    occupancy,
    soilLevel,
  });
  const meshes = [...plant, ...container, ...createSoil(pot, soil)];
  const rearZ = meshes.reduce(
    (min, mesh) => Math.min(min, new Box3().setFromArray(mesh.positions).min.z),
    -0.6,
  );
  const camera = {
    target: vec3(0, 0.8),
    direction: getDirection(0, portrait.cameraElevation ?? 0.27),
    distance: 6,
    viewHeight: 2.4,
  };
  return {
    meshes,
    backdrop: createBackdrop(
      portrait.wallColor,
      rearZ - WALL_CLEARANCE,
      -standHeight,
    ),
    camera: fitCamera(
      camera,
      meshes,
      { ...DEFAULT_FRAME, ...portrait.frame },
      size,
    ),
    lighting: createRoomLighting(portrait.wallColor),
  };
}
