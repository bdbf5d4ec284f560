import { LANGUAGES, type IssueParams, type Language } from '@tallybay/domain';
import { getLocales } from 'expo-localization';
import { init, t } from 'i18next';
import { z } from 'zod';

import { en } from '@/locales/en';
import { ru } from '@/locales/ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function getDeviceLanguage(): Language {
  const supportedLanguages = getLocales().map(({ languageCode }) =>
    LANGUAGES.find((language) => language === languageCode),
  );
  return supportedLanguages.find(Boolean) ?? 'en';
}

function translateIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === '') return t('validation.required');
  if (issue.code === 'custom') {
    const { reason, limit } = issue.params as IssueParams;
    return t(`validation.${reason}`, { limit });
  }
  if (issue.code === 'too_small' && issue.origin === 'string')
    return t('validation.too_short', { limit: issue.minimum });
  if (issue.code === 'too_small') return t('validation.not_positive');
  if (issue.code === 'invalid_format' && issue.format === 'email')
    return t('validation.invalid_email');
  return t('validation.invalid_value');
}

export function initializeI18n(language: Language = getDeviceLanguage()): void {
  void init({
    lng: language,
    resources: { en: { translation: en }, ru: { translation: ru } },
    initAsync: false,
    // React renders text as text. The printed note escapes its own HTML.
    interpolation: { escapeValue: false },
  });
  z.config({ customError: translateIssue });
}
