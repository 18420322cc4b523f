import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, toneColors, useTheme } from '../../theme';
import type { Tone } from '../../theme';
import { Column, Row, Text, useChangeAnnouncement } from '../ui';

interface ChecklistHeaderProps {
  title: string;
  message: string;
  /** One segment of the progress bar per item. `null` is an item that is still to do. */
  itemTones?: readonly (Tone | null)[];
}

export function ChecklistHeader({
  title,
  message,
  itemTones,
}: ChecklistHeaderProps): ReactNode {
  const { colors } = useTheme();
  useChangeAnnouncement(title);
  return (
    <Column gap="xs" style={styles.header}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="bodySmall" color="textSecondary">
        {message}
      </Text>
      {itemTones && (
        <Row aria-hidden gap="xxs" style={styles.bar}>
          {itemTones.map((tone, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                {
                  backgroundColor:
                    colors[tone ? toneColors[tone].foreground : 'border'],
                },
              ]}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xxs },
  bar: { paddingVertical: spacing.xxs },
  segment: { flex: 1, height: 6, borderRadius: radii.full },
});
