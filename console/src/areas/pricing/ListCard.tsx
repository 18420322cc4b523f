import { DeleteOutlined, PlusOutlined } from '@ant-design/icons';
import { Button, Card, Flex, Form, Typography } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './pricing.module.css';

interface ListCardProps {
  listName: 'fees' | 'bands';
  newEntry: object;
  /** Renders the fields of one entry, whose names start with `index`. */
  children(index: number): ReactNode;
}

/** A card whose entries the operator adds and removes. */
export function ListCard({
  listName,
  newEntry,
  children,
}: ListCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t(`pricing.${listName}.title`)}>
      <Typography.Paragraph type="secondary">
        {t(`pricing.${listName}.hint`)}
      </Typography.Paragraph>
      <Form.List name={['prices', listName]}>
        {(fields, { add, remove }) => (
          <Flex vertical gap={16}>
            {fields.map(({ key, name: index }) => (
              <div
                key={key}
                role="group"
                aria-label={`${t(`pricing.${listName}.title`)} ${index + 1}`}
                className={styles.entry}
              >
                <div className={styles.entryFields}>{children(index)}</div>
                <Button
                  type="text"
                  aria-label={t('common.remove')}
                  icon={<DeleteOutlined aria-hidden />}
                  onClick={() => remove(index)}
                />
              </div>
            ))}
            <Button
              block
              type="dashed"
              icon={<PlusOutlined aria-hidden />}
              onClick={() => add(newEntry)}
            >
              {t(`pricing.${listName}.add`)}
            </Button>
          </Flex>
        )}
      </Form.List>
    </Card>
  );
}
