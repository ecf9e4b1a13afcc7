import { useGetChildren } from '@/hooks/apis/members/useGetChildren';

/** Returns the names of the children with these ids, separated by commas, or an empty string. */
export function useChildNames(childIds: string[]): string {
  const { data: children = [] } = useGetChildren();
  return children
    .filter((child) => childIds.includes(child.id))
    .map((child) => child.name)
    .join(', ');
}
