export * from './format';
export type { LanguagePreference } from './instance';
export * from './useI18n';
