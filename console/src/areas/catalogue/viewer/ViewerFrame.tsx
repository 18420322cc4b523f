import { WarningOutlined } from '@ant-design/icons';
import { Button, Spin } from 'antd';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getViewerUrl,
  parseMessage,
  type HostMessage,
  type ViewerMessage,
  type ViewerState,
} from '../../../../../viewer/src/protocol';
import { getPublicMediaUrl } from '../../../api/files';
import { EmptyState } from '../../../components/EmptyState';
import styles from '../catalogue.module.css';

export interface GlbNames {
  materialNames: string[];
  nodeNames: string[];
}

interface ViewerFrameProps {
  glbKey: string;
  state: ViewerState;
  onLoad(names: GlbNames): void;
}

export function ViewerFrame({
  glbKey,
  state,
  onLoad,
}: ViewerFrameProps): ReactNode {
  const { t } = useTranslation();
  const frameRef = useRef<HTMLIFrameElement>(null);
  // Undefined until the page listens.
  const [lastMessage, setLastMessage] = useState<ViewerMessage>();
  const stateMessage = JSON.stringify({
    type: 'setState',
    state,
  } satisfies HostMessage);

  useEffect(() => {
    function handleMessage(event: MessageEvent): void {
      const message =
        event.source === frameRef.current?.contentWindow &&
        parseMessage<ViewerMessage>(event.data);
      if (message && message.type !== 'cameraMoved') {
        setLastMessage(message);
        if (message.type === 'loaded') {
          onLoad(message);
        }
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onLoad]);

  useEffect(() => {
    if (lastMessage) {
      frameRef.current?.contentWindow?.postMessage(
        stateMessage,
        window.location.origin,
      );
    }
  }, [lastMessage, stateMessage]);

  if (lastMessage?.type === 'error') {
    return (
      <div role="alert" className={styles.viewer}>
        <EmptyState
          icon={<WarningOutlined />}
          title={t(`catalogue.viewer.failures.${lastMessage.code}`)}
          description={lastMessage.detail}
          action={
            <Button onClick={() => setLastMessage(undefined)}>
              {t('common.retry')}
            </Button>
          }
        />
      </div>
    );
  }
  return (
    <div className={styles.viewer}>
      <iframe
        ref={frameRef}
        title={t('catalogue.viewer.preview')}
        src={getViewerUrl('', getPublicMediaUrl(glbKey))}
      />
      {lastMessage?.type !== 'loaded' && (
        <div role="status" aria-label={t('common.loading')}>
          <Spin />
        </div>
      )}
    </div>
  );
}
