import { Drawer, Layout } from 'antd';
import type { ReactNode } from 'react';
import { Link, Outlet, ScrollRestoration } from 'react-router';

import { SignInPage } from '../session/SignInPage';
import { useSessionStatus } from '../session/token';
import { AccountMenu } from './AccountMenu';
import styles from './ConsoleLayout.module.css';
import { MainMenu } from './MainMenu';
import { Wordmark } from './Wordmark';

// Above Ant Design's modals and their popups.
const SIGN_IN_Z_INDEX = 2000;

export function ConsoleLayout(): ReactNode {
  const sessionStatus = useSessionStatus();
  if (sessionStatus === 'signedOut') {
    return <SignInPage />;
  }
  return (
    <Layout
      hasSider
      className={styles.layout}
      aria-hidden={sessionStatus === 'expired'}
    >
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
      {/* The page stays mounted underneath, so that its forms keep their input. */}
      {sessionStatus === 'expired' && (
        <Drawer
          open
          size="100%"
          closable={false}
          zIndex={SIGN_IN_Z_INDEX}
          styles={{ body: { padding: 0 } }}
        >
          <SignInPage />
        </Drawer>
      )}
      <ScrollRestoration getKey={location => location.pathname} />
    </Layout>
  );
}
