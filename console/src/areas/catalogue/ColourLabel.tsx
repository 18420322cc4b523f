import { Flex } from 'antd';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/client';
import { getLocalizedText } from '../../utils/format';
import styles from './catalogue.module.css';

export function ColourLabel({
  colour,
}: {
  colour: Schemas['ColourRecord'];
}): ReactNode {
  return (
    <Flex align="center" gap={12}>
      <span
        className={styles.swatch}
        style={{ background: colour.details.hex }}
      />
      {getLocalizedText(colour.details.name)}
    </Flex>
  );
}
