import type { EventPage } from '@bahane/domain';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useMemo } from 'react';

/** The events of all pages. One that was moved between two requests could otherwise come twice. */
export function useEventPages(pages: EventPage[] | undefined) {
  return useMemo(
    () =>
      pages &&
      uniqBy(
        pages.flatMap(({ events }) => events),
        ({ id }) => id,
      ),
    [pages],
  );
}
