import axios from 'axios';

import type {
  IdentityCredential,
  IdentityProvider,
} from '../../src/platform/types';

/** Signs in as `<provider>-user@example.com` with a token from the dev server's issuer. */
export function createFakeIdentityProvider(
  apiBaseUrl: string,
  { name, Button }: Pick<IdentityProvider, 'name' | 'Button'>,
): IdentityProvider {
  return {
    name,
    Button,
    signIn: async () => {
      const { data } = await axios.post<IdentityCredential>(
        `${apiBaseUrl}/dev/identity-tokens`,
        { provider: name, email: `${name}-user@example.com` },
      );
      return data;
    },
  };
}
