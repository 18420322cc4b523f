import { Flex, Typography } from 'antd';
import type { ReactNode } from 'react';

interface TextPairProps {
  primary: ReactNode;
  secondary?: ReactNode;
}

/** A table cell with a second, smaller line. */
export function TextPair({ primary, secondary }: TextPairProps): ReactNode {
  return (
    <Flex vertical>
      <span>{primary}</span>
      <Typography.Text
        type="secondary"
        style={{ fontSize: 12, fontWeight: 400 }}
      >
        {secondary}
      </Typography.Text>
    </Flex>
  );
}
