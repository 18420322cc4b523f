import { PlusOutlined } from '@ant-design/icons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormButton, type FormButtonProps } from './FormModal';

export function AddButton<Values>(props: FormButtonProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormButton<Values>
      width={720}
      submitLabel={t('common.add')}
      buttonProps={{ type: 'primary', icon: <PlusOutlined aria-hidden /> }}
      {...props}
    />
  );
}
