import { Layout } from 'antd';
import type { ReactNode } from 'react';
import { Link, Outlet, ScrollRestoration } from 'react-router';

import { SignInPage } from '../session/SignInPage';
import { useIsSignedIn } from '../session/token';
import { AccountMenu } from './AccountMenu';
import styles from './ConsoleLayout.module.css';
import { MainMenu } from './MainMenu';
import { Wordmark } from './Wordmark';

export function ConsoleLayout(): ReactNode {
  if (!useIsSignedIn()) {
    return <SignInPage />;
  }
  return (
    <Layout hasSider className={styles.layout}>
      <Layout.Sider
        width={232}
        breakpoint="lg"
        collapsedWidth={0}
        className={styles.sidebar}
      >
        <div className={styles.sidebarContent}>
          <Link to="/" className={styles.wordmark}>
            <Wordmark />
          </Link>
          <MainMenu />
          <AccountMenu />
        </div>
      </Layout.Sider>
      <Layout.Content className={styles.content}>
        <Outlet />
      </Layout.Content>
      <ScrollRestoration getKey={location => location.pathname} />
    </Layout>
  );
}
