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
  Icon,
  IconTile,
  Notice,
  Row,
  Text,
  useToast,
} from '../ui';
import type { IconName } from '../ui';

type RegistrationDocument = Schemas['RegistrationDocument'];

const ICONS: Record<RegistrationDocument['kind'], IconName> = {
  seal_certificate: 'ribbon-outline',
  power_of_attorney: 'create-outline',
  parking_certificate: 'home-outline',
};

export const DOCUMENT_TONES: Record<RegistrationDocument['status'], Tone> = {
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
  const { kind, status, returnReason, statusChangedAt } = document;
  const { t, formatDate, getErrorMessage } = useI18n();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const mutation = useMarkDocumentMutation(orderId, kind);
  const name = t(`order.registration.kinds.${kind}.name`);
  const isUnsent = status === 'to_send' || status === 'returned';
  const label = t(
    isUnsent ? 'order.registration.markSent' : 'order.registration.markUnsent',
  );

  function toggleSent(): void {
    mutation.mutate(
      { isSent: isUnsent },
      {
        onError: error =>
          showToast({ tone: 'error', message: getErrorMessage(error) }),
      },
    );
  }

  return (
    <Card>
      <Row accessible gap="sm">
        <IconTile name={ICONS[kind]} size={44} />
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{name}</Text>
          <Row gap="xs" wrap>
            <Badge
              label={t(`order.registration.statuses.${status}`)}
              tone={DOCUMENT_TONES[status]}
            />
            {status !== 'to_send' && (
              <Text variant="caption" color="textSecondary">
                {formatDate(statusChangedAt)}
              </Text>
            )}
          </Row>
        </Column>
      </Row>
      {status === 'returned' && (
        <Notice
          tone="error"
          title={t('order.registration.returnReason')}
          message={returnReason ?? ''}
        />
      )}
      {isUnsent && <Instructions document={document} />}
      {status !== 'received' && (
        <Button
          size="small"
          variant={isUnsent ? 'primary' : 'secondary'}
          label={label}
          accessibilityLabel={`${label}: ${name}`}
          isLoading={mutation.isPending}
          disabled={!isOnline}
          onPress={toggleSent}
        />
      )}
    </Card>
  );
}

function Instructions({
  document: { kind, dueDate },
}: {
  document: RegistrationDocument;
}): ReactNode {
  const { t } = useI18n();
  const isOverdue = dueDate < getTokyoDate(new Date());
  const deadlineColor = isOverdue ? 'error' : 'primaryText';
  return (
    <>
      <Divider />
      <Row gap="xs">
        <Icon name="calendar-outline" size={18} color={deadlineColor} />
        <Column fill>
          <Text variant="label" color={deadlineColor}>
            {t(
              isOverdue
                ? 'order.registration.overdue'
                : 'order.registration.deadline',
              { dueDate },
            )}
          </Text>
        </Column>
      </Row>
      {(['howToGet', 'validity'] as const).map(topic => (
        <Column key={topic} accessible>
          <Text variant="label">{t(`order.registration.${topic}`)}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t(`order.registration.kinds.${kind}.${topic}`)}
          </Text>
        </Column>
      ))}
    </>
  );
}
