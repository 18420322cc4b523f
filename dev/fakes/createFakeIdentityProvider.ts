import axios from 'axios';

import type { IdentityProvider } from '../../src/platform/types';

/** Signs in as `<provider>-user@example.com` with a token from the dev server's issuer. */
export function createFakeIdentityProvider(
  apiBaseUrl: string,
  { name, Button }: Pick<IdentityProvider, 'name' | 'Button'>,
): IdentityProvider {
  return {
    name,
    Button,
    signIn: async () => {
      const { data } = await axios.post<{ identityToken: string }>(
        `${apiBaseUrl}/dev/identity-tokens`,
        { provider: name, email: `${name}-user@example.com` },
      );
      return { identityToken: data.identityToken, authorizationCode: null };
    },
  };
}
