import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '../ui';
import type { IconName } from '../ui';

export function IconLine({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactNode {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
