import { useQueryClient } from '@tanstack/react-query';
import { DATABASE_QUERY_KEY } from '../../../shared/hooks/useDatabaseQuery';
import { useAppNavigation } from '../../../shared/navigation/routes';

/** Returns a function that drops every screen and cached read of the replaced data, and opens the Garden. */
export function useReturnToGarden(): () => void {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  return () => {
    queryClient.removeQueries({ queryKey: [DATABASE_QUERY_KEY] });
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  };
}
