import { PEST_GUIDES } from '../pests';
import { SAFETY_NOTES } from '../pests/safetyNotes';
import { PEST_GUIDE_IDS } from '../pests/types';

describe('pest guides', () => {
  it('follow the order of PEST_GUIDE_IDS', () => {
    expect(PEST_GUIDES.map(guide => guide.id)).toEqual(PEST_GUIDE_IDS);
  });

  it.each(PEST_GUIDES)('$id has at least three steps', guide => {
    expect(guide.steps.length).toBeGreaterThanOrEqual(3);
  });

  it.each(PEST_GUIDES)('$id has a safety note', guide => {
    expect(guide.safetyNotes).not.toHaveLength(0);
  });

  it.each([
    ['insecticidal soap', SAFETY_NOTES.soap],
    ['horticultural oil', SAFETY_NOTES.oil],
    ['rubbing alcohol', SAFETY_NOTES.alcohol],
    ['sticky traps', SAFETY_NOTES.stickyTraps],
  ])(
    'include the safety note wherever a step uses %s',
    (product, expectedNote) => {
      const guidesUsingProduct = PEST_GUIDES.filter(guide =>
        guide.steps.some(step => step.en.includes(product)),
      );

      expect(guidesUsingProduct).not.toHaveLength(0);
      for (const guide of guidesUsingProduct) {
        expect(guide.safetyNotes).toContain(expectedNote);
      }
    },
  );
});
