import {
  GlobalOutlined,
  LogoutOutlined,
  MoreOutlined,
} from '@ant-design/icons';
import { App, Avatar, Dropdown } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../api/client';
import { selectLanguage } from '../i18n';
import { getErrorMessage } from '../i18n/messages';
import { clearToken } from '../session/token';
import { getLocalizedText } from '../utils/format';
import styles from './ConsoleLayout.module.css';

export function AccountMenu(): ReactNode {
  const { t } = useTranslation();
  const { message } = App.useApp();
  const { data: operator } = api.useQuery('get', '/operator/me');
  const signOut = api.useMutation('post', '/auth/sign-out', {
    onSuccess: clearToken,
    onError: error => void message.error(getErrorMessage(error)),
  });
  const items = [
    {
      key: 'language',
      icon: <GlobalOutlined aria-hidden />,
      label: getLocalizedText({ ja: 'English', en: '日本語' }),
      onClick: () => selectLanguage(getLocalizedText({ ja: 'en', en: 'ja' })),
    },
    {
      key: 'signOut',
      icon: <LogoutOutlined aria-hidden />,
      label: t('common.signOut'),
      onClick: () => signOut.mutate({}),
    },
  ];
  return (
    <Dropdown menu={{ items }} trigger={['click']} placement="top" autoFocus>
      <button className={styles.account} aria-label={t('common.accountMenu')}>
        <Avatar>{[...(operator?.name ?? '')][0]}</Avatar>
        <span className={styles.accountText}>
          <strong>{operator?.name}</strong>
          <small>{operator?.email}</small>
        </span>
        <MoreOutlined aria-hidden />
      </button>
    </Dropdown>
  );
}
