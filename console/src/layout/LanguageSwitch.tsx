import { Segmented } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectLanguage } from '../i18n';

const OPTIONS = [
  { value: 'ja', label: '日本語' },
  { value: 'en', label: 'English' },
];

export function LanguageSwitch(): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <Segmented
      size="small"
      aria-label={t('common.language')}
      options={OPTIONS}
      value={i18n.resolvedLanguage}
      onChange={selectLanguage}
    />
  );
}
