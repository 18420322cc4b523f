import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { Column, Row, Text } from '../ui';
import { listKeyFigures } from './specifications';

export function KeyFigures({ model }: { model: Schemas['Model'] }): ReactNode {
  const { t } = useI18n();
  return (
    <Row gap="xs" align="flex-start" wrap>
      {listKeyFigures(model, t).map(({ label, amount, unit }) => (
        <Column key={label} accessible style={styles.figure}>
          <Text variant="title" style={styles.amount}>
            {amount}
            <Text variant="caption"> {unit}</Text>
          </Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
  amount: { fontWeight: '500' },
});
