import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { ListRow, RowGroup } from '../ui';

/** The entries to Test Drive and Compare, with the model and grade that the user is viewing, if any. */
export function ExploreRows({
  modelId,
  gradeId,
}: {
  modelId?: string;
  gradeId?: string;
}): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="key-outline"
        title={t('showroom.testDrive.title')}
        description={t('showroom.testDrive.description')}
        onPress={() => navigation.navigate('TestDrive', { modelId })}
      />
      <ListRow
        icon="git-compare-outline"
        title={t('showroom.compare.entry')}
        description={t('showroom.compare.description')}
        onPress={() => navigation.navigate('Compare', { gradeId })}
      />
    </RowGroup>
  );
}
