import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type AiringWindow,
  findUpcomingWindow,
  getEndTime,
  isAiringAt,
} from '../../../../domain/airing';
import { toClockTime } from '../../../../domain/calendarDate';
import { useNow } from '../../../../shared/hooks/useAppState';
import { Text } from '../../../../shared/ui/Text';
import { DrawingCard } from '../drawing/DrawingCard';
import { DAY_STRIP_HEIGHT, DayStrip } from './DayStrip';

interface Props {
  /** In start order. */
  airingWindows: readonly AiringWindow[];
}

export function AiringDayCard({ airingWindows }: Props): ReactElement {
  const { t } = useTranslation('care');
  const currentTime = toClockTime(useNow());
  const upcomingWindow = findUpcomingWindow(airingWindows, currentTime);
  const totalMinutes = airingWindows.reduce(
    (sum, { minutes }) => sum + minutes,
    0,
  );

  function formatUpcoming(airingWindow: AiringWindow): string {
    const { startTime } = airingWindow;
    if (isAiringAt(airingWindow, currentTime)) {
      return t('airing.inProgress', { time: getEndTime(airingWindow) });
    }
    return t(
      startTime > currentTime ? 'airing.nextToday' : 'airing.nextTomorrow',
      { time: startTime },
    );
  }

  return (
    <DrawingCard
      height={DAY_STRIP_HEIGHT}
      drawing={
        <DayStrip airingWindows={airingWindows} currentTime={currentTime} />
      }
    >
      {upcomingWindow && (
        <Text variant="title">{formatUpcoming(upcomingWindow)}</Text>
      )}
      <Text color="secondaryText">
        {t('airing.total', { minutes: totalMinutes })}
      </Text>
    </DrawingCard>
  );
}
