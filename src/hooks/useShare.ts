import { useToast } from '../components/ui';
import { useDependencies } from '../context/DependenciesContext';
import { useI18n } from '../i18n';
import type { ShareContent } from '../platform/types';

/** Returns a function that opens the share sheet, and shows a toast if that fails. */
export function useShare(): (content: ShareContent) => void {
  const { t } = useI18n();
  const { shareContent } = useDependencies();
  const showToast = useToast();
  return content => {
    shareContent(content).catch(() =>
      showToast({ tone: 'error', message: t('common.shareFailed') }),
    );
  };
}
