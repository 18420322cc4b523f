import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DocumentActions } from '../../components/documents/DocumentActions';
import {
  DocumentSkeleton,
  QueryState,
  Screen,
  SegmentedControl,
  SignedOutState,
} from '../../components/ui';
import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import { useRenderedDocumentQuery } from '../../hooks/useDocuments';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { createThemedStyles, lightColors, radii, spacing } from '../../theme';

const LANGUAGES = ['ja', 'en'] as const;

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactNode {
  const { kind, source } = route.params;
  const { t, language: appLanguage } = useI18n();
  const { isSignedIn } = useSession();
  const styles = useStyles();
  const [language, setLanguage] = useState(appLanguage);
  const documentQuery = useRenderedDocumentQuery(source, language);
  const title = t(`documents.kinds.${kind}`);

  if (!isSignedIn) {
    return (
      <Screen title={title}>
        <SignedOutState
          icon="document-text-outline"
          title={t('documents.signedOut')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      isScrollable={false}
      footer={<DocumentActions document={documentQuery.data} />}
    >
      <View style={styles.content}>
        {/* A contract exists only in the language in which it was signed. */}
        {kind !== 'contract' && (
          <SegmentedControl
            label={t('documents.language')}
            options={LANGUAGES.map(value => ({
              value,
              label: t(`documents.languages.${value}`),
            }))}
            value={language}
            onChange={setLanguage}
          />
        )}
        <QueryState
          query={documentQuery}
          skeleton={
            <View style={[styles.page, styles.loadingPage]}>
              <DocumentSkeleton />
            </View>
          }
        >
          {({ html }) => <DocumentPage title={title} html={html} />}
        </QueryState>
      </View>
    </Screen>
  );
}

interface DocumentPageProps {
  title: string;
  html: string;
}

function DocumentPage({ title, html }: DocumentPageProps): ReactNode {
  const { WebView } = useDependencies();
  const styles = useStyles();
  const [reloadCount, setReloadCount] = useState(0);
  return (
    <View style={styles.page}>
      <WebView
        key={reloadCount}
        accessibilityLabel={title}
        source={{ html }}
        onProcessTerminated={() => setReloadCount(count => count + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    flex: 1,
    gap: spacing.xs,
    paddingTop: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
  // Paper is white in both themes.
  page: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: lightColors.surface,
  },
  loadingPage: { padding: spacing.lg, backgroundColor: colors.surface },
}));
