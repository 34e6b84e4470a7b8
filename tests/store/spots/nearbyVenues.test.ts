import { selectOwnProfile } from '@bahane/app/src/core/account';
import { deviceLocated } from '@bahane/app/src/core/places';
import { selectListedVenue, spotsApi } from '@bahane/app/src/core/spots';
import { expect, it } from 'vitest';
import { addVenue } from '../../../dev/seed/spots';
import { openPhone } from '../../support/phone';
import { useStage } from '../../support/stage';

const stage = useStage();
const { initiate, select } = spotsApi.endpoints.nearbyVenues;
const nearest = (state) => select({})(state).data?.pages[0].venues[0].name;

it('reorders the list when the member is located, and keeps it offline without their position', async () => {
  await addVenue(stage, { name: 'Fatih', position: { lat: 41.015, lng: 28.95 } });
  const moda = await addVenue(stage, { name: 'Moda' });
  const phone = await openPhone(stage, await stage.addMember());
  await phone.until(selectOwnProfile);
  await phone.dispatch(initiate({}));
  expect(nearest(phone.state())).toBe('Fatih');

  phone.dispatch(deviceLocated({ lat: 40.987654, lng: 29.026543 }));
  await phone.until((state) => nearest(state) === 'Moda');

  phone.setInFront(false);
  await phone.restart(() => phone.setOnline(false));
  await phone.dispatch(initiate({}));
  expect(nearest(phone.state())).toBe('Moda');
  expect(selectListedVenue(phone.state(), moda.id)).toEqual(moda);
  expect([...phone.disk.values()].join()).not.toContain('40.987654');
});
