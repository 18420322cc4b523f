import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSwitch } from '../layout/LanguageSwitch';
import { Wordmark } from '../layout/Wordmark';
import styles from './SignInLayout.module.css';

interface SignInLayoutProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function SignInLayout({
  title,
  description,
  children,
}: SignInLayoutProps): ReactNode {
  const { t } = useTranslation();
  return (
    <div className={styles.layout}>
      <title>{`${title} · ${t('common.productName')}`}</title>
      <div className={styles.brand}>
        <Wordmark height={44} />
        <p>{t('common.signIn.tagline')}</p>
      </div>
      <main className={styles.main}>
        <div className={styles.language}>
          <LanguageSwitch />
        </div>
        <div className={styles.form}>
          <h1>{title}</h1>
          <p>{description}</p>
          {children}
        </div>
      </main>
    </div>
  );
}
