import { PictureOutlined } from '@ant-design/icons';
import { Flex } from 'antd';
import type { ReactNode } from 'react';

import { getPublicMediaUrl } from '../api/files';
import styles from './Thumbnail.module.css';

interface ThumbnailProps {
  imageKey: string | null;
  width?: number;
  children?: ReactNode;
}

/** A table cell with an image before `children`. */
export function Thumbnail({
  imageKey,
  width = 80,
  children,
}: ThumbnailProps): ReactNode {
  return (
    <Flex align="center" gap={16}>
      <span className={styles.thumbnail} style={{ width }}>
        {imageKey ? (
          <img src={getPublicMediaUrl(imageKey)} alt="" />
        ) : (
          <PictureOutlined aria-hidden />
        )}
      </span>
      {children}
    </Flex>
  );
}
