import type { i18n as I18n } from 'i18next';
import type { z } from 'zod/v3';

/** Words the domain's schemas' complaints, so that a form shows them as they come. */
export function fieldMessages(i18n: I18n): z.ZodErrorMap {
  const wordsFor = (issue: z.ZodIssueOptionalMessage, value: unknown): string => {
    if (issue.code === 'too_small') {
      const limit = Number(issue.minimum);
      if (issue.type === 'array') return i18n.t('field.tooFew', { limit });
      if (issue.type !== 'string') return i18n.t('field.tooSmall', { limit });
      if (value !== '') return i18n.t('field.tooShort', { limit });
    }
    if (issue.code === 'too_big') {
      const limit = Number(issue.maximum);
      if (issue.type === 'array') return i18n.t('field.tooMany', { limit });
      return i18n.t(issue.type === 'string' ? 'field.tooLong' : 'field.tooBig', { limit });
    }
    if (issue.code === 'custom' && typeof issue.params?.problem === 'string') {
      return i18n.t(issue.params.problem, { ns: 'problems', replace: issue.params });
    }
    return i18n.t((value ?? '') === '' ? 'field.required' : 'field.invalid');
  };
  return (issue, { data }) => ({ message: wordsFor(issue, data) });
}
