import {
  cityById,
  DISTANCE_BAND_RANGES,
  type MemberCard,
  type MemberDistance,
} from '@bahane/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../runtime';

type Translate = TFunction<['matching', 'design']>;

function distanceText(t: Translate, { band, isFromCityCentre }: MemberDistance): string {
  const range = DISTANCE_BAND_RANGES[band];
  const bounded = range.fromKm === 0 ? 'card.nearest' : 'card.between';
  const distance = t(band === 'far' ? 'card.farthest' : bounded, range);
  return isFromCityCentre ? t('card.fromCentre', { distance }) : distance;
}

function commonGroundText(t: Translate, { score: { shared } }: MemberCard): string {
  const methods = shared.methods.length > 0 && t('card.methods', { count: shared.methods.length });
  const notes =
    shared.tasteNotes.length > 0 && t('card.notes', { count: shared.tasteNotes.length });
  if (methods && notes) return t('card.shareBoth', { methods, notes });
  const what = methods || notes;
  return what ? t('card.shareOne', { what }) : t('card.shareNothing');
}

export function useCardText(card: MemberCard) {
  const { t } = useTranslation(['matching', 'design']);
  const { displayName: name, age, isBarista, distance, cityId, mood, score } = card;
  const place = distance ? distanceText(t, distance) : cityById(cityId).name;
  return {
    title: t('card.nameAndAge', { name, age }),
    facts: dotted(isBarista && t('card.barista'), place),
    mood:
      mood &&
      t(score.shared.mood ? 'card.sameMood' : 'card.mood', { mood: t(`design:mood.${mood}`) }),
    commonGround: commonGroundText(t, card),
  };
}
