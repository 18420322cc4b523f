import { Button, Form, Modal, Typography, type ButtonProps } from 'antd';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { queryClient } from '../api/queryClient';
import styles from './FormModal.module.css';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import {
  useFormSubmission,
  type FormSubmissionOptions,
} from './useFormSubmission';

interface FormModalProps<Values> extends FormSubmissionOptions<Values> {
  title: string;
  description?: ReactNode;
  submitLabel?: string;
  isDestructive?: boolean;
  width?: number;
  onClose(): void;
  /** The form's items. Without any, the modal is a confirmation. */
  children?: ReactNode;
}

/** Open while it is mounted. */
export function FormModal<Values>({
  title,
  description,
  submitLabel,
  isDestructive,
  width = 520,
  onClose,
  children,
  ...options
}: FormModalProps<Values>): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const { form, formProps, isSubmitting, hasFailed, errorAlert } =
    useFormSubmission(options, onClose);

  async function requestClose(): Promise<void> {
    if (form.isFieldsTouched() && !(await confirmDiscard())) {
      return;
    }
    onClose();
    // A refusal often means that the page is stale. An earlier refetch could unmount this form.
    if (hasFailed) {
      await queryClient.invalidateQueries();
    }
  }

  return (
    <Modal
      open
      centered
      title={title}
      width={width}
      classNames={{ body: styles.body }}
      okText={submitLabel ?? t('common.save')}
      cancelText={isDestructive ? t('common.back') : t('common.cancel')}
      okButtonProps={{
        danger: isDestructive,
        htmlType: 'submit',
        form: formProps.name,
      }}
      footer={buttons => (
        <>
          <div className={styles.error}>{errorAlert}</div>
          {buttons}
        </>
      )}
      confirmLoading={isSubmitting}
      onCancel={requestClose}
    >
      <Typography.Paragraph type="secondary">
        {description}
      </Typography.Paragraph>
      <Form {...formProps}>{children}</Form>
    </Modal>
  );
}

export interface FormButtonProps<Values> extends Omit<
  FormModalProps<Values>,
  'onClose' | 'title'
> {
  label: string;
  /** Defaults to `label`. */
  title?: string;
  buttonProps?: ButtonProps;
}

/** A button that opens a `FormModal`. */
export function FormButton<Values>({
  label,
  title = label,
  buttonProps,
  ...modalProps
}: FormButtonProps<Values>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        danger={modalProps.isDestructive}
        {...buttonProps}
        onClick={() => setIsOpen(true)}
      >
        {label}
      </Button>
      {isOpen && (
        <FormModal
          {...modalProps}
          title={title}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
