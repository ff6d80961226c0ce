import { APHIDS } from './aphids';
import { FUNGUS_GNATS } from './fungusGnats';
import { GREY_MOULD } from './greyMould';
import { LEAF_SPOT } from './leafSpot';
import { MEALYBUGS } from './mealybugs';
import { POWDERY_MILDEW } from './powderyMildew';
import { ROOT_ROT } from './rootRot';
import { SALT_BUILD_UP } from './saltBuildUp';
import { SCALE_INSECTS } from './scaleInsects';
import { SCORCH } from './scorch';
import { SPIDER_MITES } from './spiderMites';
import { THRIPS } from './thrips';
import { WHITEFLY } from './whitefly';
import { PEST_GUIDE_IDS, type PestGuide, type PestGuideId } from './types';

export { REMEDIES_TO_AVOID } from './remediesToAvoid';
export type { PestGuide, PestGuideId, RemedyToAvoid } from './types';

export const PEST_GUIDES_BY_ID: Record<PestGuideId, PestGuide> = {
  'spider-mites': SPIDER_MITES,
  mealybugs: MEALYBUGS,
  'scale-insects': SCALE_INSECTS,
  aphids: APHIDS,
  whitefly: WHITEFLY,
  thrips: THRIPS,
  'fungus-gnats': FUNGUS_GNATS,
  'root-rot': ROOT_ROT,
  'powdery-mildew': POWDERY_MILDEW,
  'grey-mould': GREY_MOULD,
  'leaf-spot': LEAF_SPOT,
  'salt-build-up': SALT_BUILD_UP,
  scorch: SCORCH,
};

export const PEST_GUIDES: readonly PestGuide[] = PEST_GUIDE_IDS.map(
  id => PEST_GUIDES_BY_ID[id],
);
