export * from './format';
export * from './useI18n';
