import { Flex } from 'antd';
import type { ReactNode } from 'react';

interface DetailColumnsProps {
  aside: ReactNode;
  children: ReactNode;
}

/** A wide and a narrow column of cards, which stack in a narrow window. */
export function DetailColumns({
  aside,
  children,
}: DetailColumnsProps): ReactNode {
  return (
    <Flex gap={20} align="start" wrap>
      <Flex vertical gap={20} flex="1000 1 600px" style={{ minWidth: 0 }}>
        {children}
      </Flex>
      <Flex vertical gap={20} flex="1 1 340px" style={{ minWidth: 0 }}>
        {aside}
      </Flex>
    </Flex>
  );
}
