import type { en } from './en';

export const ja: typeof en = {
  errors: {},
  auditActions: {},
};
