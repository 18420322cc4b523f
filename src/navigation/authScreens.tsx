import type { AreaDefinition } from './areaDefinition';

export type AuthRoutes = { SignIn: undefined; ProfileForm: undefined };

export const authArea: AreaDefinition<AuthRoutes> = {
  screens: {},
};
