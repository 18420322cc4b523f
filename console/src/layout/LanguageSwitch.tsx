import { Segmented } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_OPTIONS, selectLanguage } from '../i18n';

export function LanguageSwitch(): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <Segmented
      size="small"
      aria-label={t('common.language')}
      options={LANGUAGE_OPTIONS}
      value={i18n.resolvedLanguage}
      onChange={selectLanguage}
    />
  );
}
