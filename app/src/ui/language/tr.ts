import { tr as account } from '../account/strings/tr';
import { tr as ads } from '../ads/strings/tr';
import { tr as business } from '../business/strings/tr';
import { tr as catalogue } from '../catalogue/strings/tr';
import { tr as chat } from '../chat/strings/tr';
import { tr as design } from '../design/strings/tr';
import { tr as events } from '../events/strings/tr';
import { tr as matching } from '../matching/strings/tr';
import { tr as membership } from '../membership/strings/tr';
import { tr as moderation } from '../moderation/strings/tr';
import { tr as notifications } from '../notifications/strings/tr';
import { tr as places } from '../places/strings/tr';
import { tr as runtime } from '../runtime/strings/tr';
import { tr as safety } from '../safety/strings/tr';
import { tr as spots } from '../spots/strings/tr';

export const tr = {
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
