import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useI18n } from '../../i18n';
import { Notice } from '../ui';
import type { ViewerStatus } from './useViewerStatus';

interface ViewerNoticeProps {
  phase: ViewerStatus['phase'];
  onRetry: () => void;
}

/** Says why the 2D images are shown. */
export function ViewerNotice({ phase, onRetry }: ViewerNoticeProps): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  if (phase === 'loading' || phase === 'loaded') {
    return null;
  }
  if (phase === 'unsupported') {
    return (
      <Notice tone="neutral" message={t('configurator.viewer.unsupported')} />
    );
  }
  if (phase === 'download_failed' && !isOnline) {
    return <Notice tone="neutral" message={t('configurator.viewer.offline')} />;
  }
  return (
    <Notice
      tone="warning"
      message={t(`configurator.viewer.${phase}`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
