import { HISTORY_CHAPTERS } from '../history';
import { HISTORY_CHAPTER_IDS } from '../history/types';

describe('history chapters', () => {
  it('follow the order of HISTORY_CHAPTER_IDS', () => {
    expect(HISTORY_CHAPTERS.map(chapter => chapter.id)).toEqual(
      HISTORY_CHAPTER_IDS,
    );
  });

  it('are numbered from 1 to 9', () => {
    expect(HISTORY_CHAPTERS.map(chapter => chapter.order)).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9,
    ]);
  });
});

describe.each(HISTORY_CHAPTERS)('$id', ({ paragraphs }) => {
  it('has 250-400 English words', () => {
    const wordCount = paragraphs.flatMap(({ en }) => en.split(' ')).length;

    expect(wordCount).toBeGreaterThanOrEqual(250);
    expect(wordCount).toBeLessThanOrEqual(400);
  });

  it('has 375-700 Chinese characters', () => {
    const characterCount = paragraphs.flatMap(({ zh }) => [...zh]).length;

    expect(characterCount).toBeGreaterThanOrEqual(375);
    expect(characterCount).toBeLessThanOrEqual(700);
  });
});
