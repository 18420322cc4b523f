import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Address } from '../../hooks/useAddresses';
import { useI18n } from '../../i18n';
import { spacing } from '../../theme';
import { formatAddressLines } from '../../utils/address';
import { Button, Card, Column, Divider, Row, Text } from '../ui';

interface AddressCardProps {
  address: Address;
  onEdit: () => void;
  onDelete: () => void;
}

export function AddressCard({
  address,
  onEdit,
  onDelete,
}: AddressCardProps): ReactNode {
  const { t } = useI18n();
  const [postcode, line, building] = formatAddressLines(address);
  return (
    <Card isFlush>
      <Column accessible style={styles.address}>
        <Text variant="caption" color="textSecondary">
          {postcode}
        </Text>
        <Text variant="bodyStrong">{line}</Text>
        {building ? <Text variant="bodySmall">{building}</Text> : null}
      </Column>
      <Divider />
      <Row style={styles.actions}>
        <Button
          variant="ghost"
          size="small"
          icon="create-outline"
          label={t('common.edit')}
          accessibilityLabel={`${t('account.addresses.edit')}: ${line}`}
          onPress={onEdit}
          style={styles.button}
        />
        <Button
          variant="ghost"
          size="small"
          icon="trash-outline"
          label={t('common.delete')}
          accessibilityLabel={`${t('account.addresses.delete')}: ${line}`}
          onPress={onDelete}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  address: { padding: spacing.md },
  actions: { padding: spacing.xxs },
  button: { flex: 1 },
});
