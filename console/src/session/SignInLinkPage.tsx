import { useMutation } from '@tanstack/react-query';
import { Button } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, useNavigate } from 'react-router';

import { isRefusal } from '../api/errors';
import { ErrorAlert } from '../components/ErrorAlert';
import { useSearchParameter } from '../utils/useSearchParameter';
import { SignInLayout } from './SignInLayout';
import { verifySignIn } from './verifySignIn';

/** The link is single-use and mail scanners open links, so only a click consumes it. */
export function SignInLinkPage(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [token] = useSearchParameter('token');
  const openHomePage = (): void => void navigate('/', { replace: true });
  const verification = useMutation({
    mutationFn: () => verifySignIn({ token }),
    onSuccess: openHomePage,
  });
  if (!token) {
    return <Navigate to="/" replace />;
  }
  const { error } = verification;
  const isLinkRefused = isRefusal(error);
  return (
    <SignInLayout
      title={t('common.signIn.title')}
      description={t('common.signIn.linkDescription')}
    >
      <ErrorAlert error={error} />
      <Button
        block
        type="primary"
        size="large"
        loading={verification.isPending}
        onClick={isLinkRefused ? openHomePage : () => verification.mutate()}
      >
        {t(
          isLinkRefused ? 'common.signIn.requestAgain' : 'common.signIn.title',
        )}
      </Button>
    </SignInLayout>
  );
}
