import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import {
  DATE_STYLE_NAMES,
  formatNumber,
  formatTokyoDate,
  formatYen,
} from './format';
import type { Language } from './format';
import { en, ja } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type LanguagePreference = 'system' | Language;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: 'ja',
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

// Messages name a format after the value: `{{totalJpy, yen}}`, `{{expiresAt, date}}`.
i18n.services.formatter?.add('yen', formatYen);
i18n.services.formatter?.add('number', formatNumber);
i18n.services.formatter?.add(
  'localized',
  (text, language) => text[language as Language],
);
for (const style of DATE_STYLE_NAMES) {
  i18n.services.formatter?.add(style, (value, language) =>
    formatTokyoDate(value, language as Language, style),
  );
}

export function applyLanguagePreference(preference: LanguagePreference): void {
  const systemLanguage = getLocales()[0].languageCode === 'ja' ? 'ja' : 'en';
  void i18n.changeLanguage(
    preference === 'system' ? systemLanguage : preference,
  );
}
