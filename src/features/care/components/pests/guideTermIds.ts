import type { GlossaryTermId } from '../../../../content/glossary';
import type { PestGuideId } from '../../../../content/pests';

/** The glossary terms that help with each guide. */
export const GUIDE_TERM_IDS: Record<PestGuideId, readonly GlossaryTermId[]> = {
  'spider-mites': ['quarantine', 'insecticidal-soap'],
  mealybugs: ['quarantine', 'insecticidal-soap', 'honeydew'],
  'scale-insects': ['quarantine', 'neem-oil', 'honeydew'],
  aphids: ['quarantine', 'insecticidal-soap'],
  whitefly: ['quarantine', 'insecticidal-soap', 'sticky-trap'],
  thrips: ['quarantine', 'insecticidal-soap', 'sticky-trap'],
  'fungus-gnats': ['sticky-trap', 'overwatering', 'bottom-watering'],
  'root-rot': ['root-rot', 'waterlogging', 'cutting'],
  'powdery-mildew': ['quarantine', 'ventilation'],
  'grey-mould': ['ventilation', 'crown'],
  'leaf-spot': ['quarantine', 'ventilation'],
  'salt-build-up': ['flushing', 'hard-water', 'fertiliser-burn'],
  scorch: ['leaf-scorch', 'acclimatising'],
};
