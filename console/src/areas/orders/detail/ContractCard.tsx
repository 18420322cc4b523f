import { Button, Card, Drawer, Flex, Skeleton, Typography } from 'antd';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '../../../api/client';
import { ErrorAlert } from '../../../components/ErrorAlert';
import { TextPair } from '../../../components/TextPair';
import { formatDateTime } from '../../../utils/format';

const HEADING_PREFIX = '# ';
const SIGNATURE_HEIGHT = 96;

export function ContractCard({
  contract,
}: {
  contract: Schemas['Contract'];
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { signatureKey, signedName, signedAt } = contract;
  return (
    <Card
      title={t('orders.contract.title')}
      extra={
        <Button size="small" onClick={() => setIsOpen(true)}>
          {t('orders.contract.read')}
        </Button>
      }
    >
      {signatureKey && signedAt ? (
        <Flex vertical gap={8}>
          <Signature mediaKey={signatureKey} />
          <TextPair
            primary={signedName}
            secondary={t('orders.contract.signedAt', {
              time: formatDateTime(signedAt),
            })}
          />
        </Flex>
      ) : (
        <Typography.Text type="secondary">
          {t('orders.contract.unsigned')}
        </Typography.Text>
      )}
      <Drawer
        size="large"
        title={t('orders.contract.title')}
        open={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <Typography.Text type="secondary">
            SHA-256 {contract.hash}
          </Typography.Text>
        }
      >
        <article lang={contract.language} className="multiline">
          {contract.text.split('\n').map((line, index) =>
            line.startsWith(HEADING_PREFIX) ? (
              <h3 key={index}>{line.slice(HEADING_PREFIX.length)}</h3>
            ) : (
              <p key={index} style={{ marginBlock: 4 }}>
                {line}
              </p>
            ),
          )}
        </article>
      </Drawer>
    </Card>
  );
}

function Signature({ mediaKey }: { mediaKey: string }): ReactNode {
  const { t } = useTranslation();
  const { data, error } = api.useQuery('get', '/media/{key}', {
    params: { path: { key: mediaKey } },
  });
  if (!data) {
    return error ? (
      <ErrorAlert error={error} />
    ) : (
      <Skeleton.Button active block style={{ height: SIGNATURE_HEIGHT }} />
    );
  }
  return (
    <img
      src={data.url}
      alt={t('orders.contract.signature')}
      height={SIGNATURE_HEIGHT}
      style={{
        width: '100%',
        objectFit: 'contain',
        borderBottom: '1px solid var(--ant-color-split)',
      }}
    />
  );
}
