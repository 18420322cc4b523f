import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useMarkDocumentMutation } from '../../hooks/useOrderProgress';
import { getTokyoDate, useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import type { Tone } from '../../theme';
import {
  Badge,
  Button,
  Card,
  Column,
  Divider,
  ErrorNotice,
  IconTile,
  Notice,
  OfflineHint,
  Row,
  Text,
} from '../ui';
import type { IconName } from '../ui';

type RegistrationDocument = Schemas['RegistrationDocument'];

const ICONS: Record<RegistrationDocument['kind'], IconName> = {
  seal_certificate: 'ribbon-outline',
  power_of_attorney: 'create-outline',
  parking_certificate: 'home-outline',
};

const TONES: Record<RegistrationDocument['status'], Tone> = {
  to_send: 'warning',
  sent: 'primary',
  received: 'success',
  returned: 'error',
};

interface RegistrationDocumentCardProps {
  orderId: string;
  document: RegistrationDocument;
}

export function RegistrationDocumentCard({
  orderId,
  document,
}: RegistrationDocumentCardProps): ReactNode {
  const { kind, status } = document;
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const mutation = useMarkDocumentMutation(orderId, kind);
  const name = t(`order.registration.kinds.${kind}.name`);
  const isUnsent = status === 'to_send' || status === 'returned';
  const label = t(
    isUnsent ? 'order.registration.markSent' : 'order.registration.markUnsent',
  );

  return (
    <Card>
      <Row accessible gap="sm">
        <IconTile name={ICONS[kind]} size={48} />
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{name}</Text>
          <Row gap="xs" wrap>
            <Badge
              label={t(`order.registration.statuses.${status}`)}
              tone={TONES[status]}
            />
            <DocumentDate document={document} isUnsent={isUnsent} />
          </Row>
        </Column>
      </Row>
      {status === 'returned' && (
        <Notice
          tone="error"
          title={t('order.registration.returnReason')}
          message={document.returnReason ?? ''}
        />
      )}
      {isUnsent && (
        <>
          <Divider />
          {(['howToGet', 'validity'] as const).map(topic => (
            <Column key={topic} accessible>
              <Text variant="label">{t(`order.registration.${topic}`)}</Text>
              <Text variant="bodySmall" color="textSecondary">
                {t(`order.registration.kinds.${kind}.${topic}`)}
              </Text>
            </Column>
          ))}
        </>
      )}
      <ErrorNotice error={mutation.error} />
      {status !== 'received' && (
        <>
          <OfflineHint />
          <Button
            size="small"
            variant={isUnsent ? 'primary' : 'secondary'}
            label={label}
            accessibilityLabel={`${label}: ${name}`}
            isLoading={mutation.isPending}
            disabled={!isOnline}
            onPress={() => mutation.mutate({ isSent: isUnsent })}
          />
        </>
      )}
    </Card>
  );
}

function DocumentDate({
  document: { dueDate, statusChangedAt },
  isUnsent,
}: {
  document: RegistrationDocument;
  isUnsent: boolean;
}): ReactNode {
  const { t, formatDate } = useI18n();
  const isOverdue = isUnsent && dueDate < getTokyoDate(new Date());
  return (
    <Text variant="caption" color={isOverdue ? 'error' : 'textSecondary'}>
      {isUnsent
        ? t(isOverdue ? 'order.dueDates.past' : 'order.registration.deadline', {
            dueDate,
          })
        : formatDate(statusChangedAt)}
    </Text>
  );
}
