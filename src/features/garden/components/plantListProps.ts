import type { ReactElement } from 'react';
import type { GardenItem } from '../hooks/useGardenItems';

export interface PlantListProps {
  items: readonly GardenItem[];
  /** Changes with the filter. */
  filterKey: string;
  header: ReactElement;
  emptyState: ReactElement;
}

export function getItemKey(item: GardenItem): string {
  return item.plant.id;
}
