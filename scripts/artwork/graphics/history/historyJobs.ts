import { InkCanvas } from '../ink/InkCanvas';
import { writeImage } from '../writeImage';
import { paintBambooAndRose } from './bambooAndRose';
import { paintChrysanthemum } from './chrysanthemum';
import { paintLotus } from './lotus';
import { paintLychee } from './lychee';
import { paintOrchid } from './orchid';
import { paintPeachBlossom } from './peachBlossom';
import { paintPeony } from './peony';
import { paintPlumBlossom } from './plumBlossom';
import { paintVaseBranch } from './vaseBranch';

/** Each painter keeps its subject within x = 210 to 750, the centre square. */
const PAINTERS_BY_CHAPTER = {
  origins: paintPeachBlossom,
  'qin-han': paintLychee,
  'wei-jin': paintChrysanthemum,
  'sui-tang': paintPeony,
  song: paintLotus,
  yuan: paintOrchid,
  ming: paintVaseBranch,
  qing: paintBambooAndRose,
  modern: paintPlumBlossom,
};

export const HISTORY_JOBS = Object.entries(PAINTERS_BY_CHAPTER).map(
  ([chapterId, paintMotif]) => ({
    name: `history/${chapterId}`,
    async render() {
      const canvas = new InkCanvas(chapterId);
      paintMotif(canvas);
      await writeImage(`history/${chapterId}`, canvas.toImage(), {
        quality: 76,
      });
    },
  }),
);
