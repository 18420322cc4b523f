import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useSignOrderMutation } from '../../hooks/useOrders';
import type { Order } from '../../hooks/useOrders';
import {
  MAX_NAME_LENGTH,
  useTextValidators,
} from '../../hooks/useTextValidators';
import { useI18n } from '../../i18n';
import type { SignaturePadHandle } from '../../platform/types';
import { ApiError } from '../../services/ApiError';
import { spacing } from '../../theme';
import {
  Button,
  Column,
  DiscardChangesGuard,
  DocumentText,
  FormTextField,
  IconButton,
  OfflineHint,
  Row,
  Screen,
  Sheet,
  useToast,
} from '../ui';
import { CheckoutSteps } from './CheckoutSteps';
import { MAX_FONT_SCALE, SignatureField } from './SignatureField';

interface SignatureFormProps {
  order: Order;
  contractText: string;
}

/** Does not scroll: a scroll view would intercept the pad's strokes. */
export function SignatureForm({
  order,
  contractText,
}: SignatureFormProps): ReactNode {
  const { t, getErrorMessage } = useI18n();
  const isOnline = useIsOnline();
  const signing = useSignOrderMutation(order.id);
  const form = useForm({ defaultValues: { signedName: '' } });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const showToast = useToast();
  const validators = useTextValidators(MAX_NAME_LENGTH);
  const padRef = useRef<SignaturePadHandle>(null);
  const [hasStrokes, setHasStrokes] = useState(false);
  const [padError, setPadError] = useState<string>();
  const [isContractOpen, setIsContractOpen] = useState(false);

  function handleStrokeStart(): void {
    Keyboard.dismiss();
    setHasStrokes(true);
    setPadError(undefined);
  }

  function clearPad(): void {
    padRef.current?.clear();
    setHasStrokes(false);
  }

  function handleError(error: Error): void {
    const field = error instanceof ApiError && error.field;
    const message = getErrorMessage(error);
    if (field === 'signature') {
      setPadError(message);
    } else if (field === 'signedName') {
      form.setError('signedName', { message }, { shouldFocus: true });
    } else {
      // A notice in the footer would take the pad's height.
      showToast({ tone: 'error', message });
    }
  }

  async function submitSignature(): Promise<void> {
    Keyboard.dismiss();
    const signatureDataUri = await padRef.current?.readSignature();
    setPadError(signatureDataUri ? undefined : t('order.signature.blank'));
    await form.handleSubmit(({ signedName }) => {
      if (signatureDataUri) {
        signing.mutate(
          { contractText, signatureDataUri, signedName },
          { onError: handleError },
        );
      }
    })();
  }

  return (
    <Screen
      title={t('order.signature.title')}
      isScrollable={false}
      top={<CheckoutSteps step="sign" />}
      headerRight={
        <IconButton
          icon="document-text-outline"
          label={t('order.contract.title')}
          onPress={() => setIsContractOpen(true)}
        />
      }
      footer={
        <>
          <OfflineHint />
          <Row gap="sm">
            <Button
              variant="secondary"
              label={t('order.signature.clear')}
              disabled={signing.isPending}
              onPress={clearPad}
            />
            <Button
              label={t('order.signature.confirm')}
              isLoading={isSubmitting || signing.isPending}
              disabled={!isOnline}
              onPress={submitSignature}
              style={styles.confirmButton}
            />
          </Row>
        </>
      }
    >
      <Column fill gap="md" style={styles.content}>
        <FormTextField
          form={form}
          name="signedName"
          label={t('order.signature.name')}
          hint={t('order.signature.nameHint', { name: order.buyer.nameKanji })}
          autoComplete="off"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          rules={{ validate: validators }}
        />
        <SignatureField
          padRef={padRef}
          hasStrokes={hasStrokes}
          error={padError}
          onStrokeStart={handleStrokeStart}
        />
      </Column>
      <Sheet
        isOpen={isContractOpen}
        title={t('order.contract.title')}
        onClose={() => setIsContractOpen(false)}
      >
        <DocumentText text={contractText} />
      </Sheet>
      <DiscardChangesGuard hasChanges={isDirty || hasStrokes} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  confirmButton: { flex: 1 },
});
