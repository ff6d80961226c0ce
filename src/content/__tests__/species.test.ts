import { SPECIES_IDS } from '../../domain/species';
import { LEAVES } from '../leaves';
import {
  ALL_SPECIES,
  findSpecies,
  getSpeciesProfile,
  OTHER_PLANT,
  SPECIES_BY_ID,
} from '../species';

describe('species catalogue', () => {
  it('follows the order of SPECIES_IDS', () => {
    expect(ALL_SPECIES.map(species => species.id)).toEqual(SPECIES_IDS);
  });

  it('marks exactly the three toxic species as not pet-safe', () => {
    const toxicIds = ALL_SPECIES.filter(species => !species.petSafe).map(
      species => species.id,
    );

    expect(toxicIds).toEqual(['monstera', 'snake-plant', 'golden-pothos']);
  });
});

describe.each(ALL_SPECIES)('$id', species => {
  it('has an ascending light range within 0-100', () => {
    expect(species.lightMin).toBeGreaterThanOrEqual(0);
    expect(species.lightMin).toBeLessThan(species.lightMax);
    expect(species.lightMax).toBeLessThanOrEqual(100);
  });

  it('has an ascending water temperature range', () => {
    expect(species.waterTempMinC).toBeLessThan(species.waterTempMaxC);
  });

  it('has a difficulty from 1 to 5', () => {
    expect([1, 2, 3, 4, 5]).toContain(species.difficulty);
  });

  it('has one leaf tip per hotspot', () => {
    expect(species.leafTips).toHaveLength(LEAVES[species.id].hotspots.length);
  });

  it('has toxicity text that agrees with petSafe in both languages', () => {
    expect(species.toxicity.en.includes('non-toxic')).toBe(species.petSafe);
    expect(species.toxicity.zh.includes('无毒')).toBe(species.petSafe);
  });
});

describe('findSpecies', () => {
  it('returns the species for a catalogue id', () => {
    expect(findSpecies('monstera')).toBe(SPECIES_BY_ID.monstera);
  });

  it('returns null for other', () => {
    expect(findSpecies('other')).toBeNull();
  });
});

describe('getSpeciesProfile', () => {
  it('returns the species for a catalogue id', () => {
    expect(getSpeciesProfile('echeveria')).toBe(SPECIES_BY_ID.echeveria);
  });

  it('returns the general profile for other', () => {
    expect(getSpeciesProfile('other')).toBe(OTHER_PLANT);
  });

  it('gives other a 7-day watering and a 30-day fertilising interval', () => {
    expect(getSpeciesProfile('other')).toMatchObject({
      waterIntervalDays: 7,
      fertiliseIntervalDays: 30,
    });
  });
});
