import type { Language } from '@bahane/domain';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'tr' ? 'tr' : 'en';
}
