import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { LocationAccess } from '../../../platform/location/location.types';
import { useServices } from '../../../providers/services-context';

const LOCATION_ACCESS_KEY = ['locationAccess'];

/** Reads again on each return to the foreground, since the user changes the access in the system settings. */
export function useLocationAccess(): UseQueryResult<LocationAccess> {
  const { location, appState } = useServices();
  const query = useQuery({ queryKey: LOCATION_ACCESS_KEY, queryFn: () => location.getAccess(), gcTime: 0 });
  const { refetch } = query;
  useEffect(() => appState.subscribeToForeground(() => void refetch()), [appState, refetch]);
  return query;
}

/** Shows the system's prompt, and resolves to the resulting access. Request `foreground` first. */
export function useRequestLocationPermission(): UseMutationResult<LocationAccess, Error, 'foreground' | 'background'> {
  const { location } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(scope) {
      await (scope === 'foreground' ? location.requestForegroundPermission() : location.requestBackgroundPermission());
      return location.getAccess();
    },
    onSuccess: (access) => void queryClient.setQueryData(LOCATION_ACCESS_KEY, access),
  });
}
