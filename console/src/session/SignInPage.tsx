import { Button, Flex, Form, Input } from 'antd';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client } from '../api/client';
import { useFormSubmission } from '../components/useFormSubmission';
import { getLanguage } from '../utils/format';
import { REQUIRED_RULES } from '../utils/rules';
import { SignInLayout } from './SignInLayout';
import { verifySignIn } from './verifySignIn';

/** Replaces any page while signed out, so that signing in returns to the same address. */
export function SignInPage(): ReactNode {
  const [email, setEmail] = useState('');
  const [isMailSent, setIsMailSent] = useState(false);

  async function requestMail(address: string): Promise<void> {
    await client.POST('/auth/operator/email-link', {
      body: { email: address, language: getLanguage() },
    });
    setEmail(address);
    setIsMailSent(true);
  }

  return isMailSent ? (
    <CodeStep email={email} onBack={() => setIsMailSent(false)} />
  ) : (
    <EmailStep email={email} onSubmit={requestMail} />
  );
}

interface EmailStepProps {
  email: string;
  onSubmit(email: string): Promise<void>;
}

function EmailStep({ email, onSubmit }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const { formProps, isSubmitting, errorAlert } = useFormSubmission({
    initialValues: { email },
    onSubmit: (values: { email: string }) => onSubmit(values.email),
    successMessage: null,
  });
  return (
    <SignInLayout
      title={t('common.signIn.title')}
      description={t('common.signIn.description')}
    >
      {errorAlert}
      <Form {...formProps} size="large">
        <Form.Item
          name="email"
          label={t('common.email')}
          rules={REQUIRED_RULES}
        >
          <Input autoFocus inputMode="email" autoComplete="email" />
        </Form.Item>
        <Button block type="primary" htmlType="submit" loading={isSubmitting}>
          {t('common.signIn.sendLink')}
        </Button>
      </Form>
    </SignInLayout>
  );
}

interface CodeStepProps {
  email: string;
  onBack(): void;
}

function CodeStep({ email, onBack }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const { formProps, isSubmitting, errorAlert } = useFormSubmission({
    onSubmit: ({ code }: { code: string }) => verifySignIn({ email, code }),
    successMessage: null,
  });
  return (
    <SignInLayout
      title={t('common.signIn.sentTitle')}
      description={t('common.signIn.sentDescription', { email })}
    >
      {errorAlert}
      <Form {...formProps} size="large">
        <Form.Item
          name="code"
          label={t('common.signIn.code')}
          rules={REQUIRED_RULES}
        >
          <Input autoFocus inputMode="numeric" autoComplete="one-time-code" />
        </Form.Item>
        <Flex vertical gap={8}>
          <Button type="primary" htmlType="submit" loading={isSubmitting}>
            {t('common.signIn.title')}
          </Button>
          <Button type="link" size="medium" onClick={onBack}>
            {t('common.signIn.requestAgain')}
          </Button>
        </Flex>
      </Form>
    </SignInLayout>
  );
}
