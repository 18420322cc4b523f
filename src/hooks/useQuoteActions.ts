import { useEffect, useEffectEvent, useState } from 'react';

import { useToast } from '../components/ui';
import { useSession } from '../context/SessionContext';
import { useI18n } from '../i18n';
import { useAppNavigation } from '../navigation/rootNavigation';
import { requestSignIn } from '../navigation/signInFlow';
import type { Schemas } from '../services/api';
import { hasErrorCode } from '../services/ApiError';
import type { QuoteDraft } from './useQuoteDraft';
import { useSaveQuoteMutation } from './useQuotes';

export type QuoteAction = 'save' | 'order';

/** An action that sent the user to Sign-in, with the input that it applies to. */
export interface PendingQuoteAction {
  action: QuoteAction;
  request: Schemas['QuoteRequest'];
}

interface QuoteActionOptions {
  draft: QuoteDraft;
  savedQuote: Schemas['Quote'] | undefined;
  /** Runs once there is a session. */
  pendingAction: PendingQuoteAction | undefined;
  onExpired: () => void;
}

interface QuoteActions {
  runAction: (action: QuoteAction) => void;
  runningAction: QuoteAction | null;
}

/** Save and Order. Both validate, ask for sign-in and save; Order then opens Order Review. */
export function useQuoteActions({
  draft,
  savedQuote,
  pendingAction,
  onExpired,
}: QuoteActionOptions): QuoteActions {
  const { t, getErrorMessage } = useI18n();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { isSignedIn } = useSession();
  const saveMutation = useSaveQuoteMutation(savedQuote?.id);
  const [lastAction, setLastAction] = useState<QuoteAction | null>(null);

  function finishAction(action: QuoteAction, quoteId: string): void {
    navigation.replaceParams({ quoteId });
    if (action === 'order') {
      navigation.navigate('OrderReview', { quoteId });
    } else {
      showToast({ message: t('quote.savedMessage') });
    }
  }

  function saveQuote(
    action: QuoteAction,
    request: Schemas['QuoteRequest'],
  ): void {
    setLastAction(action);
    saveMutation.mutate(request, {
      onSuccess: quote => finishAction(action, quote.id),
      onError: error =>
        hasErrorCode(error, 'quote_expired')
          ? onExpired()
          : showToast({
              tone: 'error',
              message: getErrorMessage(error),
              action: {
                label: t('common.retry'),
                onPress: () => saveQuote(action, request),
              },
            }),
    });
  }

  function runAction(action: QuoteAction): void {
    const { form, request } = draft;
    if (savedQuote?.status === 'expired') {
      onExpired();
    } else if (!request || draft.inputError) {
      void form.handleSubmit(() => form.setFocus('deliveryPostcode'))();
    } else if (!isSignedIn) {
      requestSignIn({
        name: 'DetailedQuote',
        params: { configuration: request, pendingAction: { action, request } },
      });
    } else if (savedQuote && !draft.hasUnsavedChanges) {
      finishAction(action, savedQuote.id);
    } else {
      saveQuote(action, request);
    }
  }

  const resumeAction = useEffectEvent(
    ({ action, request }: PendingQuoteAction) => {
      navigation.setParams({ pendingAction: undefined });
      saveQuote(action, request);
    },
  );
  useEffect(() => {
    if (pendingAction && isSignedIn) {
      resumeAction(pendingAction);
    }
  }, [pendingAction, isSignedIn]);

  return {
    runAction,
    runningAction: saveMutation.isPending ? lastAction : null,
  };
}
