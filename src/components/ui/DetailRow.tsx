import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';

/** A label with a text value, for summaries inside a `Card`. */
export function DetailRow({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactNode {
  return (
    <Row accessible gap="md" align="flex-start">
      <Text variant="bodySmall" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="label" align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '45%' },
  value: { flex: 1 },
});
