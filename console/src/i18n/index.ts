import dayjs from 'dayjs';
import 'dayjs/locale/ja';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LANGUAGE_KEY = 'ruri.consoleLanguage';

export const LANGUAGE_OPTIONS: { value: 'ja' | 'en'; label: string }[] = [
  { value: 'ja', label: '日本語' },
  { value: 'en', label: 'English' },
];

i18next.on('languageChanged', language => {
  document.documentElement.lang = language;
  dayjs.locale(language);
});

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng:
    localStorage.getItem(LANGUAGE_KEY) ??
    (navigator.language.startsWith('ja') ? 'ja' : 'en'),
  // React escapes text.
  interpolation: { escapeValue: false },
});

export function selectLanguage(language: string): void {
  localStorage.setItem(LANGUAGE_KEY, language);
  void i18next.changeLanguage(language);
}
