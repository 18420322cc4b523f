import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useQuoteActions } from '../../hooks/useQuoteActions';
import { useQuoteDraft } from '../../hooks/useQuoteDraft';
import { useRecalculateQuoteMutation } from '../../hooks/useQuotes';
import type { QuoteSubmission } from '../../hooks/useQuotes';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import type { Schemas } from '../../services/api';
import { hasErrorCode } from '../../services/ApiError';
import type { CarConfiguration } from '../../utils/carConfiguration';
import type { Build } from '../../utils/catalogue';
import { QuoteDocumentRow } from '../documents/QuoteDocumentRow';
import { PurchaseFacts } from '../showroom/PurchaseFacts';
import {
  Button,
  Column,
  ConfirmSheet,
  DiscardChangesGuard,
  ErrorNotice,
  OfflineHint,
  Screen,
  useToast,
} from '../ui';
import { AccessoryList } from './AccessoryList';
import { CarSummary } from './CarSummary';
import { PostcodeField } from './PostcodeField';
import { QuoteBreakdown } from './QuoteBreakdown';
import { QuoteButtons } from './QuoteButtons';
import { QuoteStatusNotice } from './QuoteStatusNotice';
import { QuoteTotal } from './QuoteTotal';
import { ShareBuildButton } from './ShareBuildButton';

interface QuoteEditorProps {
  configuration: CarConfiguration;
  car: Schemas['CarDescription'];
  /** `null` for a saved quote whose grade or colour is no longer offered. */
  build: Build | null;
  savedQuote: Schemas['Quote'] | undefined;
  pendingAction: QuoteSubmission | undefined;
}

export function QuoteEditor({
  configuration,
  car,
  build,
  savedQuote,
  pendingAction,
}: QuoteEditorProps): ReactNode {
  const { t, getErrorMessage } = useI18n();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const draft = useQuoteDraft(configuration, savedQuote);
  const { form, accessoryIds, hasUnsavedChanges } = draft;
  const [isExpiredSheetOpen, setIsExpiredSheetOpen] = useState(false);
  const { runAction, runningAction, saveError, retrySave } = useQuoteActions({
    draft,
    savedQuote,
    pendingAction,
    onExpired: () => setIsExpiredSheetOpen(true),
  });
  const recalculateMutation = useRecalculateQuoteMutation();

  const status = savedQuote?.status;
  const isEditable =
    build !== null &&
    status !== 'expired' &&
    status !== 'ordered' &&
    !runningAction;
  const accessories = build?.accessories ?? [];
  const selectedAccessories = accessories.filter(({ id }) =>
    accessoryIds.includes(id),
  );
  const subtotalJpy = selectedAccessories.reduce(
    (sum, accessory) => sum + accessory.totalWithTaxJpy,
    build?.priceWithTaxJpy ?? 0,
  );

  /** Drops accessories that are no longer offered, which have no switch to turn off. */
  function selectAccessories(ids: readonly string[]): void {
    const offeredIds = accessories
      .map(({ id }) => id)
      .filter(id => ids.includes(id));
    form.setValue('accessoryIds', offeredIds);

    // After Back, the Configurator passes its `accessoryIds` to the next quote.
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute?.name === 'Configurator') {
      navigation.dispatch({
        ...CommonActions.setParams({ accessoryIds: offeredIds }),
        source: previousRoute.key,
      });
    }
  }

  function renewQuote(quoteId: string): void {
    recalculateMutation.mutate(quoteId, {
      onSuccess: ({ totalJpy, expiresAt }) => {
        setIsExpiredSheetOpen(false);
        showToast({
          message: t('quote.recalculated', { totalJpy, expiresAt }),
        });
      },
    });
  }

  function openConfigurator(): void {
    const { gradeId, bodyColourId, interiorColourId } = configuration;
    navigation.navigate(
      'Configurator',
      {
        modelId: car.modelId,
        gradeId,
        bodyColourId,
        interiorColourId,
        accessoryIds,
      },
      { pop: true },
    );
  }

  return (
    <Screen
      title={t('quote.title')}
      headerRight={
        build && (
          <ShareBuildButton
            car={car}
            configuration={{ ...configuration, accessoryIds }}
          />
        )
      }
      footer={
        <>
          <ErrorNotice
            error={isOnline && (saveError ?? draft.requestError)}
            onRetry={saveError ? retrySave : draft.retryCalculation}
          />
          {status !== 'ordered' && <OfflineHint />}
          <QuoteTotal
            totalJpy={draft.pricing?.totalJpy}
            subtotalJpy={subtotalJpy}
            isStale={draft.isStale}
          />
          <QuoteButtons
            savedQuote={savedQuote}
            hasUnsavedChanges={hasUnsavedChanges}
            runningAction={runningAction}
            onAction={runAction}
          />
        </>
      }
    >
      {savedQuote && !(status === 'unavailable' && hasUnsavedChanges) && (
        <QuoteStatusNotice
          quote={savedQuote}
          onRecalculate={() => setIsExpiredSheetOpen(true)}
          onAcknowledge={() =>
            recalculateMutation.mutate(savedQuote.id, {
              onError: error =>
                showToast({ tone: 'error', message: getErrorMessage(error) }),
            })
          }
          onRemoveUnavailable={
            build ? () => selectAccessories(accessoryIds) : undefined
          }
        />
      )}
      <CarSummary
        car={car}
        action={
          status !== 'ordered' && (
            <Button
              label={t('quote.change')}
              variant="secondary"
              size="small"
              disabled={runningAction !== null}
              onPress={openConfigurator}
            />
          )
        }
      />
      <Column gap="xs">
        <PostcodeField
          form={form}
          name="deliveryPostcode"
          prefectureName="deliveryPrefecture"
          label={t('quote.postcode.deliveryLabel')}
          hint={t('quote.postcode.hint')}
          error={
            draft.inputError ? getErrorMessage(draft.inputError) : undefined
          }
          editable={isEditable}
          onChange={() => form.setValue('deliveryPrefecture', null)}
        />
        {hasErrorCode(draft.inputError, 'delivery_not_available') && (
          <Button
            label={t('order.information.support')}
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('Support')}
          />
        )}
      </Column>
      <AccessoryList
        accessories={accessories}
        selectedIds={accessoryIds}
        onChange={selectAccessories}
        disabled={!isEditable}
      />
      <QuoteBreakdown
        draft={draft}
        expiresAt={status === 'valid' ? savedQuote?.expiresAt : undefined}
      />
      {savedQuote && (
        <QuoteDocumentRow
          quoteId={savedQuote.id}
          hasUnsavedChanges={hasUnsavedChanges}
        />
      )}
      <PurchaseFacts leadTime={car.leadTime} subsidyJpy={car.subsidyJpy} />
      <DiscardChangesGuard
        hasChanges={Boolean(savedQuote) && hasUnsavedChanges}
      />
      {savedQuote && (
        <ConfirmSheet
          isOpen={isExpiredSheetOpen}
          onClose={() => setIsExpiredSheetOpen(false)}
          title={t('quote.expired.title')}
          message={t('quote.expired.prompt')}
          confirmLabel={t('quote.recalculate')}
          isLoading={recalculateMutation.isPending}
          isConfirmDisabled={!isOnline}
          error={recalculateMutation.error}
          onConfirm={() => renewQuote(savedQuote.id)}
        />
      )}
    </Screen>
  );
}
