import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Skeleton, SkeletonGroup } from './Skeleton';
import { Column } from './Stack';
import { Text } from './Text';

const HEADING_PREFIX = '# ';

const SKELETON_WIDTHS = [45, 100, 100, 70, 40, 100, 85];

/** A contract or a legal document: plain text in which a line that starts with `# ` is a heading. */
export function DocumentText({ text }: { text: string }): ReactNode {
  return (
    <Column gap="xs">
      {text
        .trim()
        .split(/\n+/)
        .map((line, index) =>
          line.startsWith(HEADING_PREFIX) ? (
            <Text
              key={index}
              role="heading"
              variant="heading"
              style={index > 0 && styles.heading}
            >
              {line.slice(HEADING_PREFIX.length)}
            </Text>
          ) : (
            <Text key={index} color="textSecondary" selectable>
              {line}
            </Text>
          ),
        )}
    </Column>
  );
}

export function DocumentSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      {SKELETON_WIDTHS.map((width, index) => (
        <Skeleton key={index} width={`${width}%`} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.md } });
