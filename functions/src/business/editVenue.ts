import { areaOf, businessOperations } from '@bahane/domain';
import { filterAsync } from 'es-toolkit';
import { commitIfUnchanged, operation } from '../runtime';
import { venues, writeVenues } from '../spots';
import { readListedPage, requireBusiness, requireOwned } from './ownership';

export const editVenue = operation(
  businessOperations.editVenue,
  async (backend, caller, { venueId, ...fields }) => {
    const { db } = backend;
    await requireBusiness(backend, caller);
    // A roaster that has left the catalogue is dropped: the form can no longer show it.
    const roasterIds = await filterAsync(fields.roasterIds, async (id) =>
      Boolean(await readListedPage(db, { kind: 'brand', id })),
    );
    await commitIfUnchanged(db, async (change) => {
      const venue = requireOwned(await change.read(venues(db).doc(venueId)), caller);
      await writeVenues(change, [{ ...venue, ...fields, ...areaOf(fields.position), roasterIds }]);
    });
  },
);
