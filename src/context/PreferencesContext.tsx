import { useLocales } from 'expo-localization';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import type { PropsWithChildren, ReactNode } from 'react';

import { applyLanguagePreference } from '../i18n/instance';
import type { LanguagePreference } from '../i18n/instance';
import { readStoredJson, writeStoredJson } from '../utils/storage';
import { useRequiredContext } from './useRequiredContext';

export const PREFERENCES_STORAGE_KEY = 'preferences';

type ThemePreference = 'system' | 'light' | 'dark';

interface Preferences {
  themePreference: ThemePreference;
  languagePreference: LanguagePreference;
}

interface PreferencesValue extends Preferences {
  updatePreferences(changes: Partial<Preferences>): void;
}

const DEFAULT_PREFERENCES: Preferences = {
  themePreference: 'system',
  languagePreference: 'system',
};

const PreferencesContext = createContext<PreferencesValue | null>(null);

/** Renders nothing until the preferences are read, so the first frame has the right theme and language. */
export function PreferencesProvider({
  children,
}: PropsWithChildren): ReactNode {
  const [preferences, setPreferences] = useState<Preferences | null>(null);

  useEffect(() => {
    void readStoredJson<Preferences>(PREFERENCES_STORAGE_KEY)
      .catch(() => null)
      .then(stored => {
        const loaded = { ...DEFAULT_PREFERENCES, ...stored };
        applyLanguagePreference(loaded.languagePreference);
        setPreferences(loaded);
      });
  }, []);

  // Android changes the language without restarting the app.
  const [{ languageCode: systemLanguageCode }] = useLocales();
  const handleSystemLanguageChange = useEffectEvent(() => {
    if (preferences) {
      applyLanguagePreference(preferences.languagePreference);
    }
  });
  useEffect(() => handleSystemLanguageChange(), [systemLanguageCode]);

  const value = useMemo<PreferencesValue | null>(
    () =>
      preferences && {
        ...preferences,
        updatePreferences: changes => {
          const updated = { ...preferences, ...changes };
          applyLanguagePreference(updated.languagePreference);
          setPreferences(updated);
          void writeStoredJson(PREFERENCES_STORAGE_KEY, updated);
        },
      },
    [preferences],
  );

  return (
    value && <PreferencesContext value={value}>{children}</PreferencesContext>
  );
}

export function usePreferences(): PreferencesValue {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}
