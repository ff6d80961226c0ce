import { useMemo } from 'react';
import { listGrowthEntries } from '../../../data/repositories/diaryEntries';
import type { DiaryEntry } from '../../../domain/plant';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';

export type HeightEntry = DiaryEntry & { heightCm: number };

interface GrowthEntries {
  /** Oldest first. */
  heightEntries: HeightEntry[];
  /** Oldest first. */
  photoEntries: DiaryEntry[];
  query: { isSuccess: boolean; isError: boolean; refetch: () => unknown };
}

export function useGrowthEntries(plantId: string): GrowthEntries {
  const query = useDatabaseQuery(['growthEntries', plantId], database =>
    listGrowthEntries(database, plantId),
  );
  const entries = useMemo(() => {
    const rows = query.data ?? [];
    return {
      heightEntries: rows.filter(
        (row): row is HeightEntry => row.heightCm !== null,
      ),
      photoEntries: rows.filter(row => row.photoUri !== null),
    };
  }, [query.data]);
  return { ...entries, query };
}
