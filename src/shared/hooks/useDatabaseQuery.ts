import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Database } from '../../services/database';
import { useServices } from './useServices';

/** Every query under this key is invalidated by a database write. */
export const DATABASE_QUERY_KEY = 'database';

/** Reads from the database and re-reads after writes, while the screen has focus. */
export function useDatabaseQuery<Data>(
  key: readonly (string | number)[],
  read: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: () => read(database),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
