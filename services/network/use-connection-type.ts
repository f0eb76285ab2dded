import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services/runtime/runtime-context';

import type { ConnectionType } from './network-service';

const QUERY_KEY = ['connection-type'];

/** Returns `offline` until the device has reported its connection. */
export function useConnectionType(): ConnectionType {
  const { network } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () => network.subscribe((connectionType) => queryClient.setQueryData(QUERY_KEY, connectionType)),
    [network, queryClient],
  );

  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => network.getConnectionType(),
    staleTime: 0,
  });
  return data ?? 'offline';
}
