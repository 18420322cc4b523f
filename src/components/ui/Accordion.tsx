import { useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { FadeUp } from './FadeUp';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { ListRowProps } from './ListRow';

interface AccordionProps
  extends
    PropsWithChildren,
    Pick<ListRowProps, 'title' | 'description' | 'icon' | 'value'> {
  isInitiallyOpen?: boolean;
}

/** A row of a `RowGroup` that expands to show its content. */
export function Accordion({
  isInitiallyOpen = false,
  children,
  ...rowProps
}: AccordionProps): ReactNode {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <>
      <ListRow
        {...rowProps}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        trailing={
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="textSecondary"
          />
        }
      />
      {isOpen && <FadeUp style={styles.content}>{children}</FadeUp>}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
