import { birthYearProblem, consentFields, problem, turnsAdultThisYear } from '@bahane/domain';
import { z } from 'zod/v3';
import { profileFormSchema } from '../fields/profileForm';

export function onboardingSchema(now: number) {
  const birth = z
    .object({ year: z.string(), hadBirthday: z.boolean().nullable() })
    .transform(({ year, hadBirthday }, context) => {
      const answer = { birthYear: Number(year), hadBirthday: hadBirthday ?? false };
      const isUnanswered = hadBirthday === null && turnsAdultThisYear(answer.birthYear, now);
      const fault = isUnanswered ? 'birthday' : birthYearProblem(answer, now);
      if (fault) context.addIssue({ code: 'custom', ...problem(fault) });
      return answer;
    });
  return profileFormSchema.merge(consentFields).extend({ birth });
}
