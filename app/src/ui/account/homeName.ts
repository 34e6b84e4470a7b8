import { cityById, type Home } from '@bahane/domain';

export const homeName = ({ cityId, district }: Home) =>
  [district, cityById(cityId).name].filter(Boolean).join(', ');
