import {
  GoogleSignin,
  GoogleSigninButton,
} from '@react-native-google-signin/google-signin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IdentityButtonProps, IdentityProvider } from './types';

export interface GoogleClientIds {
  /** The audience of the identity token, which the server verifies. */
  webClientId?: string;
  iosClientId?: string;
}

function GoogleButton({
  accessibilityLabel,
  colorScheme,
  disabled,
  onPress,
}: IdentityButtonProps): ReactElement {
  return (
    <GoogleSigninButton
      accessibilityLabel={accessibilityLabel}
      size={GoogleSigninButton.Size.Wide}
      color={colorScheme}
      disabled={disabled}
      style={styles.button}
      onPress={onPress}
    />
  );
}

export function createGoogleIdentityProvider(
  clientIds: GoogleClientIds,
): IdentityProvider {
  return {
    name: 'google',
    Button: GoogleButton,
    async signIn() {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices({
        showPlayServicesUpdateDialog: true,
      });
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return null;
      }
      // A retained Google session would skip the account chooser for the device's next user.
      await GoogleSignin.signOut();
      if (response.data.idToken === null) {
        throw new Error('Google returned no idToken; check webClientId');
      }
      return { identityToken: response.data.idToken, authorizationCode: null };
    },
  };
}

const styles = StyleSheet.create({
  button: { width: '100%', height: 52 },
});
