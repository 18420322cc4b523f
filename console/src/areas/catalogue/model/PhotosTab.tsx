import { LeftOutlined, PlusOutlined, RightOutlined } from '@ant-design/icons';
import { Button, Card, Flex, Form } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/client';
import { MediaUpload } from '../../../components/MediaUpload';
import { PageForm } from '../../../components/PageForm';
import styles from '../catalogue.module.css';
import { updateModel, type ModelRecords } from '../records';

export function PhotosTab({ model }: ModelRecords): ReactNode {
  const { t } = useTranslation();

  function savePhotos({
    details,
    ...record
  }: Schemas['ModelRecord']): Promise<unknown> {
    // An added or cleared tile has no key.
    const galleryImageKeys = details.galleryImageKeys.filter(Boolean);
    return updateModel({
      ...record,
      details: { ...details, galleryImageKeys },
    });
  }

  return (
    <Card>
      <PageForm initialValues={model} onSubmit={savePhotos}>
        <Form.Item
          name={['details', 'heroImageKey']}
          label={t('catalogue.photos.hero')}
          extra={t('catalogue.photos.transparentHint')}
        >
          <MediaUpload
            width={400}
            height={250}
            label={t('catalogue.photos.hero')}
          />
        </Form.Item>
        <Form.Item
          label={t('catalogue.photos.gallery')}
          extra={t('catalogue.photos.galleryHint')}
        >
          <GalleryFields />
        </Form.Item>
      </PageForm>
    </Card>
  );
}

function GalleryFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <Form.List name={['details', 'galleryImageKeys']}>
      {(fields, { add, move }) => (
        <Flex wrap gap={16}>
          {fields.map(({ key, name: index }) => (
            <div key={key} className={styles.galleryTile}>
              <Form.Item name={index} noStyle>
                <MediaUpload
                  label={t('catalogue.photos.galleryImage', {
                    number: index + 1,
                  })}
                />
              </Form.Item>
              <Flex gap={4} className={styles.galleryActions}>
                <Button
                  size="small"
                  aria-label={t('catalogue.photos.moveEarlier')}
                  icon={<LeftOutlined aria-hidden />}
                  disabled={index === 0}
                  onClick={() => move(index, index - 1)}
                />
                <Button
                  size="small"
                  aria-label={t('catalogue.photos.moveLater')}
                  icon={<RightOutlined aria-hidden />}
                  disabled={index === fields.length - 1}
                  onClick={() => move(index, index + 1)}
                />
              </Flex>
            </div>
          ))}
          <Button
            type="dashed"
            className={styles.galleryAdd}
            icon={<PlusOutlined aria-hidden />}
            onClick={() => add(null)}
          >
            {t('catalogue.photos.add')}
          </Button>
        </Flex>
      )}
    </Form.List>
  );
}
