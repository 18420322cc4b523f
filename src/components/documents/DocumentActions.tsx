import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import type { RenderedDocument } from '../../hooks/useDocuments';
import { useFailureReporter } from '../../hooks/useFailureReporter';
import { useI18n } from '../../i18n';
import { Button, Notice, Row } from '../ui';
import type { ButtonProps } from '../ui';

interface DocumentRequest {
  action: 'print' | 'share';
  source: RenderedDocument;
}

export function DocumentActions({
  document,
}: {
  /** `undefined` disables the actions until the document has loaded. */
  document: RenderedDocument | undefined;
}): ReactNode {
  const { t } = useI18n();
  const { printHtml, sharePdf } = useDependencies();
  const { mutate, variables, isPending, isError } = useMutation({
    mutationFn: ({ action, source }: DocumentRequest) =>
      action === 'print' ? printHtml(source.html) : sharePdf(source),
    onError: useFailureReporter('exportDocument'),
  });
  const runningAction = isPending ? variables.action : null;

  function getButtonProps(action: DocumentRequest['action']): ButtonProps {
    return {
      label: t(`documents.${action}`),
      isLoading: runningAction === action,
      disabled: !document || (isPending && runningAction !== action),
      onPress: () => document && mutate({ action, source: document }),
    };
  }

  return (
    <>
      {isError && variables.source === document && (
        <Notice
          tone="error"
          message={t(`documents.${variables.action}Failed`)}
        />
      )}
      <Row gap="sm">
        <Button {...getButtonProps('print')} variant="secondary" />
        <Button
          {...getButtonProps('share')}
          icon="share-outline"
          style={styles.shareButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ shareButton: { flex: 1 } });
