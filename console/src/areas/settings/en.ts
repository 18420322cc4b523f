export const en = {
  errors: {},
  auditActions: {},
};
