import {
  BREW_METHODS,
  DAY,
  districtsOf,
  HOUR,
  MOODS,
  scatter,
  TASTE_NOTES,
  toIstanbulClock,
} from '@bahane/domain';
import { mapValues, range } from 'es-toolkit';
import type { MemberSpec } from '../account';
import { FIRST_NAMES } from './names';
import { readSurvey, type Respondent } from './survey';

export const CROWD_CITY_ID = '34';
const COFFEE_DISTRICTS = ['Kadıköy', 'Beşiktaş', 'Beyoğlu', 'Şişli', 'Üsküdar'];
const DISTRICT_SPAN_DEGREES = 0.03;

const SHARE = {
  espresso: 0.45,
  pourOver: 0.6,
  coldBrew: 0.2,
  frenchPress: 0.25,
  aeroPress: 0.25,
  fruity: 0.5,
  chocolatey: 0.45,
  nutty: 0.3,
  floral: 0.25,
  bold: 0.25,
  barista: 0.12,
  withPosition: 0.85,
  inCoffeeDistrict: 0.6,
  activeToday: 0.5,
  setsMood: 0.6,
};

/** The same member always gets the same draws, so every run builds the same city. */
function drawsOf(id: string) {
  const draw = (topic: string) => scatter(id, topic);
  return {
    draw,
    is: (trait: keyof typeof SHARE) => draw(trait) < SHARE[trait],
    oneOf: <Item>(topic: string, items: readonly Item[]) =>
      items[Math.floor(draw(topic) * items.length)],
  };
}

function inventRespondent(id: string): Respondent {
  const { draw, is } = drawsOf(id);
  const methods = BREW_METHODS.filter(is);
  return {
    methods: methods.length > 0 ? methods : ['espresso'],
    tasteNotes: TASTE_NOTES.filter(is),
    youngestAge: 20 + Math.floor(draw('decade') ** 2 * 20),
    isBarista: is('barista'),
  };
}

function inventMember(
  id: string,
  { youngestAge, ...respondent }: Respondent,
  now: number,
): MemberSpec {
  const { draw, is, oneOf } = drawsOf(id);
  const districts = districtsOf(CROWD_CITY_ID);
  const district = oneOf(
    'district',
    is('inCoffeeDistrict')
      ? districts.filter(({ name }) => COFFEE_DISTRICTS.includes(name))
      : districts,
  );
  const near = (degrees: number, axis: string) =>
    degrees + (draw(axis) - 0.5) * DISTRICT_SPAN_DEGREES;
  const lastActiveAt =
    now - Math.floor(draw('absence') * (is('activeToday') ? 6 * HOUR : 20 * DAY));
  return {
    ...respondent,
    id,
    displayName: oneOf('name', FIRST_NAMES),
    birthYear: toIstanbulClock(now).getFullYear() - youngestAge - Math.floor(draw('age') * 7),
    language: 'tr',
    cityId: CROWD_CITY_ID,
    district: district?.name,
    lastActiveAt,
    ...(is('setsMood') && { mood: oneOf('mood', MOODS), moodSetAt: lastActiveAt }),
    ...(district && is('withPosition') && { position: mapValues(district.position, near) }),
  };
}

/** Members of İstanbul. With a survey their tastes and ages are real; all else is invented. */
export function inventCrowd(size: number, now: number, surveyFile?: string): MemberSpec[] {
  const survey = surveyFile ? readSurvey(surveyFile) : [];
  return range(1, size + 1).map((number) => {
    const id = `member-${number}`;
    return inventMember(id, drawsOf(id).oneOf('respondent', survey) ?? inventRespondent(id), now);
  });
}
