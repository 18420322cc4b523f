import Ionicons from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import type { IdentityButtonProps } from '../../src/platform/types';

const PALETTES = {
  apple: {
    light: { background: '#000000', border: '#000000', text: '#FFFFFF' },
    dark: { background: '#FFFFFF', border: '#FFFFFF', text: '#000000' },
  },
  google: {
    light: { background: '#FFFFFF', border: '#747775', text: '#1F1F1F' },
    dark: { background: '#131314', border: '#8E918F', text: '#E3E3E3' },
  },
};

function BrowserIdentityButton({
  provider,
  accessibilityLabel,
  colorScheme,
  disabled,
  onPress,
}: IdentityButtonProps & { provider: keyof typeof PALETTES }): ReactElement {
  const { background, border, text } = PALETTES[provider][colorScheme];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: background, borderColor: border },
        (pressed || disabled) && styles.dimmed,
      ]}
    >
      <Ionicons name={`logo-${provider}`} size={20} color={text} />
      <Text style={[styles.label, { color: text }]}>{accessibilityLabel}</Text>
    </Pressable>
  );
}

export function BrowserAppleButton(props: IdentityButtonProps): ReactElement {
  return <BrowserIdentityButton provider="apple" {...props} />;
}

export function BrowserGoogleButton(props: IdentityButtonProps): ReactElement {
  return <BrowserIdentityButton provider="google" {...props} />;
}

const styles = StyleSheet.create({
  button: {
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderWidth: 1,
    borderRadius: 16,
  },
  dimmed: { opacity: 0.5 },
  label: { fontSize: 16, fontWeight: '600' },
});
