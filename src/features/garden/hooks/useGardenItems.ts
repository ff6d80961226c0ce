import { useEffect, useMemo, useState } from 'react';
import { getDaysUntilDue } from '../../../domain/memoizeByCare';
import type { GardenPlant } from '../../../domain/plant';
import {
  useScheduleContext,
  useSetting,
} from '../../../shared/hooks/useAppState';
import { useAppNavigation } from '../../../shared/navigation/routes';

export interface GardenItem {
  plant: GardenPlant;
  daysUntilWatering: number;
}

function useFocusCount(): number {
  const navigation = useAppNavigation();
  const [focusCount, setFocusCount] = useState(0);
  useEffect(
    () =>
      navigation.addListener('focus', () => setFocusCount(count => count + 1)),
    [navigation],
  );
  return focusCount;
}

/**
 * Sorts `plants`, which are in name order, by the user's choice. A plant is ranked by the due date
 * that it had when the screen gained focus, so a card does not move from under the user's finger.
 */
export function useGardenItems(plants: readonly GardenPlant[]): GardenItem[] {
  const context = useScheduleContext();
  const sort = useSetting('gardenSort');
  const focusCount = useFocusCount();
  const ranking = useMemo(
    () => ({ context, sort, focusCount, daysById: new Map<string, number>() }),
    [context, sort, focusCount],
  );

  return useMemo(() => {
    const items = plants.map(plant => {
      const daysUntilWatering = getDaysUntilDue(
        plant.care,
        ranking.context,
      ).water;
      const rank = ranking.daysById.get(plant.id) ?? daysUntilWatering;
      ranking.daysById.set(plant.id, rank);
      return { plant, daysUntilWatering, rank };
    });
    return ranking.sort === 'due'
      ? items.sort((a, b) => a.rank - b.rank)
      : items;
  }, [plants, ranking]);
}
