import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getMap, type VenueMap } from '@/services/api/generated';

export function useGetMap(): UseQueryResult<VenueMap> {
  return useQuery({ queryKey: ['catalog', 'map'], queryFn: () => getMap(), meta: { persist: true } });
}
