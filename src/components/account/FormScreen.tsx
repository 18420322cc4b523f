import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useSession } from '../../context/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useI18n } from '../../i18n';
import { radii, sizes } from '../../theme';
import {
  Button,
  Column,
  DiscardChangesGuard,
  FormError,
  OfflineHint,
  QueryState,
  Screen,
  Skeleton,
  SkeletonGroup,
  useFormErrorHandler,
} from '../ui';
import type { QueryStatus } from '../ui';
import { SignedOutScreen } from './SignedOutScreen';

const SKELETON_FIELD_COUNT = 4;

interface FormScreenProps<
  Values extends FieldValues,
  Request,
> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values>;
  /** The query that supplies the initial values. The fields wait for it. */
  query?: QueryStatus<unknown>;
  mutation: Pick<
    UseMutationResult<unknown, Error, Request>,
    'mutate' | 'isPending' | 'isSuccess'
  >;
  toRequest: (values: Values) => Request;
  submitLabel?: string;
  /** Called once leaving the screen no longer asks about unsaved changes. */
  onSaved: () => void;
}

/** A screen that edits one of the signed-in user's records. */
export function FormScreen<Values extends FieldValues, Request>({
  title,
  form,
  query,
  mutation,
  toRequest,
  submitLabel,
  onSaved,
  children,
}: FormScreenProps<Values, Request>): ReactNode {
  const { t } = useI18n();
  const { isSignedIn } = useSession();
  const isOnline = useIsOnline();
  const onError = useFormErrorHandler(form);
  const { isDirty } = useFormState({ control: form.control });

  const reportSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (mutation.isSuccess) {
      reportSaved();
    }
  }, [mutation.isSuccess]);

  // The screen outlives a rejected session, and the next user must not see this one's input.
  useEffect(() => {
    if (!isSignedIn) {
      form.reset(undefined, { keepDirtyValues: false });
    }
  }, [form, isSignedIn]);

  if (!isSignedIn) {
    return <SignedOutScreen title={title} />;
  }
  if (query && query.data === undefined) {
    return (
      <Screen title={title}>
        <QueryState query={query} skeleton={<FormSkeleton />} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          <FormError form={form} />
          <OfflineHint />
          <Button
            label={submitLabel ?? t('common.save')}
            isLoading={mutation.isPending}
            disabled={!isOnline}
            onPress={form.handleSubmit(values =>
              mutation.mutate(toRequest(values), { onError }),
            )}
          />
        </>
      }
    >
      {children}
      <DiscardChangesGuard hasChanges={isDirty && !mutation.isSuccess} />
    </Screen>
  );
}

function FormSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
        <Column key={index} gap="sm">
          <Skeleton width="30%" />
          <Skeleton height={sizes.control} radius={radii.input} />
        </Column>
      ))}
    </SkeletonGroup>
  );
}
