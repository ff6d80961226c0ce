import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type {
  PermissionName,
  PermissionStatus,
} from '../../services/permissions';
import { useServices } from './useServices';

export const PERMISSION_QUERY_KEY = 'permission';

/** Undefined until the first read. It is re-read after a request and in the foreground. */
export function usePermissionStatus(
  name: PermissionName,
): PermissionStatus | undefined {
  const { permissions } = useServices();
  return useQuery({
    queryKey: [PERMISSION_QUERY_KEY, name],
    queryFn: () => permissions.getStatus(name),
  }).data;
}

/** Returns a function that prompts for a permission, unless the user has already answered. */
export function useRequestPermission(): (
  name: PermissionName,
) => Promise<PermissionStatus> {
  const { dataChanges, permissions } = useServices();
  return useCallback(
    async name => {
      const currentStatus = await permissions.getStatus(name);
      if (currentStatus !== 'undetermined') {
        return currentStatus;
      }
      const status = await permissions.request(name);
      await dataChanges.emit({ scope: 'permissions' });
      return status;
    },
    [dataChanges, permissions],
  );
}
