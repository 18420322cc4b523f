import { App } from 'antd';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that resolves to whether the operator agreed to lose unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { modal } = App.useApp();
  return useCallback(
    () =>
      new Promise(resolve => {
        modal.confirm({
          title: t('common.discard.title'),
          okText: t('common.discard.confirm'),
          cancelText: t('common.discard.cancel'),
          okButtonProps: { danger: true },
          onOk: () => resolve(true),
          onCancel: () => resolve(false),
        });
      }),
    [modal, t],
  );
}
