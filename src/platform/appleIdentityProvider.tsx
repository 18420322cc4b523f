import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasNativeErrorCode } from './hasNativeErrorCode';
import type {
  IdentityButtonProps,
  IdentityCredential,
  IdentityProvider,
} from './types';

function AppleButton({
  accessibilityLabel,
  colorScheme,
  disabled,
  onPress,
}: IdentityButtonProps): ReactElement {
  // The native button has no disabled state.
  return (
    <View style={disabled && styles.disabled}>
      <AppleAuthenticationButton
        accessibilityLabel={accessibilityLabel}
        accessibilityState={{ disabled }}
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={
          colorScheme === 'dark'
            ? AppleAuthenticationButtonStyle.WHITE
            : AppleAuthenticationButtonStyle.BLACK
        }
        cornerRadius={16}
        style={styles.button}
        onPress={() => {
          if (!disabled) {
            onPress();
          }
        }}
      />
    </View>
  );
}

async function signInWithApple(): Promise<IdentityCredential | null> {
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    });
    if (identityToken === null) {
      throw new Error('Apple returned a credential without identityToken');
    }
    return { identityToken, authorizationCode };
  } catch (error) {
    if (hasNativeErrorCode(error, 'ERR_REQUEST_CANCELED')) {
      return null;
    }
    throw error;
  }
}

export const appleIdentityProvider: IdentityProvider = {
  name: 'apple',
  Button: AppleButton,
  signIn: signInWithApple,
};

const styles = StyleSheet.create({
  button: { height: 52 },
  disabled: { opacity: 0.5, pointerEvents: 'none' },
});
