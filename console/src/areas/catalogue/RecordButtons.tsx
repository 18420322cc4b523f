import { Flex } from 'antd';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/errors';
import { ConfirmButton } from '../../components/ConfirmButton';
import { FormButton, type FormButtonProps } from '../../components/FormModal';

const REFERRING_TABLES = [
  'price_tables',
  'grades',
  'colours',
  'accessories',
] as const;

interface DeleteButtonProps {
  name: string;
  description?: string;
  size?: 'small' | 'middle';
  onDelete(): Promise<unknown>;
}

export function DeleteButton({
  name,
  description,
  size = 'small',
  onDelete,
}: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const [reason, setReason] = useState<string>();

  async function deleteRecord(): Promise<void> {
    try {
      await onDelete();
    } catch (error) {
      if (error instanceof ApiError && error.code === 'record_in_use') {
        const table = REFERRING_TABLES.find(
          tableName => tableName === error.parameters.usedBy,
        );
        setReason(t(`catalogue.usedBy.${table ?? 'other'}`));
      }
      throw error;
    }
  }

  return (
    <ConfirmButton
      isDestructive
      label={t('common.delete')}
      title={t('catalogue.deleteTitle', { name })}
      description={description ?? t('catalogue.deleteDescription')}
      buttonProps={{ size, type: 'text' }}
      successMessage={t('common.deleted')}
      onSubmit={deleteRecord}
    >
      {reason}
    </ConfirmButton>
  );
}

interface RowActionsProps<Values> extends Omit<
  FormButtonProps<Values>,
  'label'
> {
  name: string;
  onDelete(): Promise<unknown>;
}

/** Edit and Delete. `children` are the fields of the edit form. */
export function RowActions<Values>({
  name,
  onDelete,
  ...formProps
}: RowActionsProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <Flex gap={4} justify="end">
      <FormButton<Values>
        width={720}
        label={t('common.edit')}
        title={name}
        buttonProps={{ size: 'small' }}
        {...formProps}
      />
      <DeleteButton name={name} onDelete={onDelete} />
    </Flex>
  );
}
