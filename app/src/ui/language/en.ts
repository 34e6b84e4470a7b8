import { en as account } from '../account/strings/en';
import { en as ads } from '../ads/strings/en';
import { en as business } from '../business/strings/en';
import { en as catalogue } from '../catalogue/strings/en';
import { en as chat } from '../chat/strings/en';
import { en as design } from '../design/strings/en';
import { en as events } from '../events/strings/en';
import { en as matching } from '../matching/strings/en';
import { en as membership } from '../membership/strings/en';
import { en as moderation } from '../moderation/strings/en';
import { en as notifications } from '../notifications/strings/en';
import { en as places } from '../places/strings/en';
import { en as runtime } from '../runtime/strings/en';
import { en as safety } from '../safety/strings/en';
import { en as spots } from '../spots/strings/en';

export const en = {
  design,
  runtime,
  places,
  account,
  membership,
  safety,
  notifications,
  matching,
  catalogue,
  spots,
  chat,
  events,
  business,
  ads,
  moderation,
};
