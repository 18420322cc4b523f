import { ProfileFormScreen } from '../screens/auth/ProfileFormScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInLinkScreen } from '../screens/auth/SignInLinkScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { AreaDefinition } from './areaDefinition';

export type AuthRoutes = {
  SignIn: undefined;
  SignInCode: { email: string };
  SignInLink: { token?: string } | undefined;
  ProfileForm: undefined;
};

export const authArea: AreaDefinition<AuthRoutes> = {
  screens: {
    SignIn: SignInScreen,
    SignInCode: SignInCodeScreen,
    SignInLink: SignInLinkScreen,
    ProfileForm: ProfileFormScreen,
  },
  screenOptions: { SignIn: { animation: 'slide_from_bottom' } },
  links: { SignInLink: 'sign-in' },
};
