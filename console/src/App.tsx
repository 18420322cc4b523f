import { QueryClientProvider } from '@tanstack/react-query';
import { App as AntApp, ConfigProvider } from 'antd';
import englishLocale from 'antd/es/locale/en_GB';
import japaneseLocale from 'antd/es/locale/ja_JP';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RouterProvider } from 'react-router/dom';

import { queryClient } from './api/queryClient';
import { router } from './router';
import { theme } from './theme';
import { getLanguage } from './utils/format';

const LOCALES = {
  en: englishLocale,
  ja: {
    ...japaneseLocale,
    Form: {
      defaultValidateMessages: {},
      ...japaneseLocale.Form,
      optional: '（任意）',
    },
  },
};

export function App(): ReactNode {
  const { t } = useTranslation();
  const validateMessages = {
    required: t('common.validation.required'),
    whitespace: t('common.validation.required'),
  };
  return (
    <ConfigProvider
      theme={theme}
      locale={LOCALES[getLanguage()]}
      button={{ autoInsertSpace: false }}
      form={{ validateMessages, requiredMark: 'optional' }}
    >
      <AntApp>
        <QueryClientProvider client={queryClient}>
          <RouterProvider router={router} />
        </QueryClientProvider>
      </AntApp>
    </ConfigProvider>
  );
}
