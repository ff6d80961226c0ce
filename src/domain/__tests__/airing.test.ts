import {
  type AiringWindow,
  findOverlappingWindow,
  findUpcomingWindow,
  getEndTime,
  suggestAiringWindow,
} from '../airing';

const MORNING: AiringWindow = {
  id: 'morning',
  startTime: '09:00',
  minutes: 20,
  remind: false,
};
const NIGHT: AiringWindow = {
  id: 'night',
  startTime: '23:50',
  minutes: 20,
  remind: false,
};

it('wraps the end time past midnight', () => {
  expect(getEndTime(NIGHT)).toBe('00:10');
});

describe('findOverlappingWindow', () => {
  it.each([
    ['09:00', MORNING],
    ['08:55', MORNING],
    ['09:19', MORNING],
    ['00:05', NIGHT],
  ])('finds the overlap of 10 minutes from %s', (startTime, expectedWindow) => {
    expect(
      findOverlappingWindow({ startTime, minutes: 10 }, [MORNING, NIGHT]),
    ).toBe(expectedWindow);
  });

  it.each(['08:50', '09:20'])(
    'accepts an adjacent period from %s',
    startTime => {
      expect(
        findOverlappingWindow({ startTime, minutes: 10 }, [MORNING]),
      ).toBeUndefined();
    },
  );
});

describe('findUpcomingWindow', () => {
  it('returns the window in progress', () => {
    expect(findUpcomingWindow([MORNING, NIGHT], '00:05')).toBe(NIGHT);
  });

  it('returns the next window of the day', () => {
    expect(findUpcomingWindow([MORNING, NIGHT], '09:20')).toBe(NIGHT);
  });

  it('returns the first window after the last has ended', () => {
    expect(findUpcomingWindow([MORNING], '10:00')).toBe(MORNING);
  });
});

it('suggests a start time that is still free', () => {
  expect(suggestAiringWindow([MORNING]).startTime).toBe('15:00');
});
