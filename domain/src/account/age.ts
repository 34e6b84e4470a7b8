import { toIstanbulClock } from '../kernel';

export const MINIMUM_AGE = 18;
const MAXIMUM_AGE = 110;

/** The age reached this year: only the birth year is known. */
export function ageOf(birthYear: number, now: number): number {
  return toIstanbulClock(now).getFullYear() - birthYear;
}

/** In the year of the 18th birthday, the birth year alone cannot tell. */
export function turnsAdultThisYear(birthYear: number, now: number): boolean {
  return ageOf(birthYear, now) === MINIMUM_AGE;
}

export function birthYearProblem(
  { birthYear, hadBirthday }: { birthYear: number; hadBirthday: boolean },
  now: number,
): 'unlikely-year' | 'under-age' | null {
  const age = ageOf(birthYear, now);
  if (!Number.isInteger(age) || age < 0 || age > MAXIMUM_AGE) return 'unlikely-year';
  const isAdult = turnsAdultThisYear(birthYear, now) ? hadBirthday : age > MINIMUM_AGE;
  return isAdult ? null : 'under-age';
}
