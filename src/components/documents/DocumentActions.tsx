import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import type { RenderedDocument } from '../../hooks/useDocuments';
import { useFailureReporter } from '../../hooks/useFailureReporter';
import { useI18n } from '../../i18n';
import { Button, Notice, Row } from '../ui';

type DocumentAction = 'print' | 'share';

export function DocumentActions({
  document,
}: {
  document: RenderedDocument;
}): ReactNode {
  const { t } = useI18n();
  const { printHtml, sharePdf } = useDependencies();
  const { mutate, variables, isPending, isError } = useMutation({
    mutationFn: (action: DocumentAction) =>
      action === 'print' ? printHtml(document.html) : sharePdf(document),
    onError: useFailureReporter('exportDocument'),
  });
  return (
    <>
      {isError && (
        <Notice tone="error" message={t(`documents.${variables}Failed`)} />
      )}
      <Row gap="sm">
        <Button
          label={t('documents.print')}
          variant="secondary"
          disabled={isPending}
          onPress={() => mutate('print')}
        />
        <Button
          label={t('documents.share')}
          icon="share-outline"
          isLoading={isPending}
          onPress={() => mutate('share')}
          style={styles.shareButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ shareButton: { flex: 1 } });
