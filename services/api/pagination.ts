/** The `useInfiniteQuery` options of an endpoint that takes `cursor` and returns `nextCursor`. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};
