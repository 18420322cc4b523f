import { useState } from 'react';
import type { ReactNode } from 'react';

import { usePreferences } from '../../context/PreferencesContext';
import { useI18n } from '../../i18n';
import { ListRow, RowGroup, SelectSheet } from '../ui';
import type { ChoiceProps, IconName } from '../ui';

const LANGUAGE_PREFERENCES = ['system', 'ja', 'en'] as const;
const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

function SelectRow<Value extends string>({
  icon,
  ...choice
}: ChoiceProps<Value> & { icon: IconName }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={choice.label}
        value={
          choice.options.find(option => option.value === choice.value)?.label
        }
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        {...choice}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function PreferenceRows(): ReactNode {
  const { t } = useI18n();
  const { languagePreference, themePreference, updatePreferences } =
    usePreferences();
  return (
    <RowGroup title={t('account.settings.title')}>
      <SelectRow
        icon="language-outline"
        label={t('account.settings.language')}
        options={LANGUAGE_PREFERENCES.map(value => ({
          value,
          label: t(`account.settings.${value}`),
        }))}
        value={languagePreference}
        onChange={value => updatePreferences({ languagePreference: value })}
      />
      <SelectRow
        icon="contrast-outline"
        label={t('account.settings.theme')}
        options={THEME_PREFERENCES.map(value => ({
          value,
          label: t(`account.settings.${value}`),
        }))}
        value={themePreference}
        onChange={value => updatePreferences({ themePreference: value })}
      />
    </RowGroup>
  );
}
