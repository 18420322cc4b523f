import { useEffect, useEffectEvent } from 'react';

import { useToast } from '../components/ui';
import { useSession } from '../context/SessionContext';
import { useI18n } from '../i18n';
import { useAppNavigation } from '../navigation/rootNavigation';
import { requestSignIn } from '../navigation/signInFlow';
import type { Schemas } from '../services/api';
import { hasErrorCode } from '../services/ApiError';
import type { QuoteDraft } from './useQuoteDraft';
import { useSaveQuoteMutation } from './useQuotes';
import type { QuoteAction, QuoteSubmission } from './useQuotes';

interface QuoteActionOptions {
  draft: QuoteDraft;
  savedQuote: Schemas['Quote'] | undefined;
  /** The action that sent the user to Sign-in. Runs once there is a session. */
  pendingAction: QuoteSubmission | undefined;
  onExpired: () => void;
}

interface QuoteActions {
  runAction: (action: QuoteAction) => void;
  runningAction: QuoteAction | null;
  saveError: Error | null;
  /** Repeats the failed action with the current input. */
  retrySave: () => void;
}

/** Save and Order. Both validate, ask for sign-in and save; Order then opens Order Review. */
export function useQuoteActions({
  draft,
  savedQuote,
  pendingAction,
  onExpired,
}: QuoteActionOptions): QuoteActions {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { isSignedIn } = useSession();
  const saveMutation = useSaveQuoteMutation(savedQuote?.id);
  const lastAction = saveMutation.variables?.action ?? 'save';

  function finishAction(action: QuoteAction, quoteId: string): void {
    navigation.replaceParams({ quoteId });
    if (action === 'order') {
      navigation.navigate('OrderReview', { quoteId });
    } else {
      showToast({ message: t('quote.savedMessage') });
    }
  }

  function saveQuote(submission: QuoteSubmission): void {
    saveMutation.mutate(submission, {
      onSuccess: quote => finishAction(submission.action, quote.id),
      onError: error => {
        if (hasErrorCode(error, 'quote_expired')) {
          saveMutation.reset();
          onExpired();
        }
      },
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
      saveQuote({ action, request });
    }
  }

  const resumeAction = useEffectEvent((submission: QuoteSubmission) => {
    navigation.setParams({ pendingAction: undefined });
    saveQuote(submission);
  });
  useEffect(() => {
    if (pendingAction && isSignedIn) {
      resumeAction(pendingAction);
    }
  }, [pendingAction, isSignedIn]);

  return {
    runAction,
    runningAction: saveMutation.isPending ? lastAction : null,
    saveError: draft.hasUnsavedChanges ? saveMutation.error : null,
    retrySave: () => runAction(lastAction),
  };
}
