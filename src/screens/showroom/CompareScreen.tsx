import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  CAR_IMAGE_ASPECT_RATIO,
  CarImage,
} from '../../components/showroom/CarImage';
import { compareGrades } from '../../components/showroom/comparison';
import { ComparisonTable } from '../../components/showroom/ComparisonTable';
import { GradePicker } from '../../components/showroom/GradePicker';
import { UnavailableModel } from '../../components/showroom/UnavailableModel';
import {
  Button,
  Column,
  Notice,
  Price,
  QueryState,
  Row,
  RowGroup,
  Screen,
  Skeleton,
  SkeletonGroup,
  SwitchRow,
  Text,
} from '../../components/ui';
import { useCatalogueQuery } from '../../hooks/useCatalogue';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { radii, sizes, spacing } from '../../theme';
import { findExteriorImageKey, listGrades } from '../../utils/catalogue';
import type { ModelGrade } from '../../utils/catalogue';

/** The chosen grades. The second defaults to a neighbour of the first, in the same model if it has one. */
function selectColumns(
  choices: ModelGrade[],
  [firstId, secondId]: (string | undefined)[],
): ModelGrade[] {
  const first = choices.find(({ grade }) => grade.id === firstId) ?? choices[0];
  const others = choices.filter(choice => choice !== first);
  const second =
    choices.find(({ grade }) => grade.id === secondId) ??
    others.find(({ model }) => model === first?.model) ??
    others[0] ??
    first;
  return first && second ? [first, second] : [];
}

function CompareSkeleton(): ReactNode {
  const column = (
    <Column fill gap="md">
      <Skeleton height={sizes.touchTarget} radius={radii.input} />
      <Skeleton aspectRatio={CAR_IMAGE_ASPECT_RATIO} radius={radii.button} />
    </Column>
  );
  return (
    <SkeletonGroup>
      <Row gap="sm">
        {column}
        {column}
      </Row>
      <Skeleton height={sizes.control} radius={radii.card} />
      <Skeleton width="30%" />
      <Skeleton height={216} radius={radii.card} />
    </SkeletonGroup>
  );
}

export function CompareScreen({
  route,
  navigation,
}: ScreenProps<'Compare'>): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const catalogueQuery = useCatalogueQuery();
  const [gradeIds, setGradeIds] = useState([route.params?.gradeId]);
  const [isDifferencesOnly, setIsDifferencesOnly] = useState(false);

  const choices = listGrades(catalogueQuery.data?.models ?? []);
  const columns = selectColumns(choices, gradeIds);
  if (columns.length === 0) {
    return (
      <Screen title={t('showroom.compare.title')}>
        <QueryState query={catalogueQuery} skeleton={<CompareSkeleton />}>
          {() => <UnavailableModel />}
        </QueryState>
      </Screen>
    );
  }

  const grades = columns.map(({ grade }) => grade);
  const groups = compareGrades(grades, isDifferencesOnly, i18n);
  const columnNames = columns.map(({ model, grade }) =>
    t('showroom.carName', { modelName: model.name, gradeName: grade.name }),
  );

  return (
    <Screen
      title={t('showroom.compare.title')}
      top={
        <Row gap="sm" align="stretch" style={styles.pickers}>
          {columns.map((column, index) => (
            <GradePicker
              key={index}
              label={t(
                index === 0
                  ? 'showroom.compare.first'
                  : 'showroom.compare.second',
              )}
              choices={choices}
              value={column}
              onChange={gradeId =>
                setGradeIds(
                  grades.map(({ id }, gradeIndex) =>
                    gradeIndex === index ? gradeId : id,
                  ),
                )
              }
            />
          ))}
        </Row>
      }
      footer={
        <Row gap="sm">
          {columns.map(({ model, grade }, index) => (
            <Column key={index} fill gap="xs">
              <Row gap="xxs" align="baseline" justify="center" wrap>
                <Price amountJpy={grade.priceWithTaxJpy} variant="bodyStrong" />
                <Text variant="caption" color="textSecondary">
                  {t('common.taxIncluded')}
                </Text>
              </Row>
              <Button
                size="small"
                label={t('showroom.buildQuote')}
                accessibilityLabel={`${t('showroom.buildQuote')}: ${columnNames[index]}`}
                onPress={() =>
                  navigation.navigate('Configurator', {
                    modelId: model.id,
                    gradeId: grade.id,
                  })
                }
              />
            </Column>
          ))}
        </Row>
      }
    >
      <Column gap="md">
        <Row gap="sm">
          {columns.map(({ model, grade }, index) => (
            <Column key={index} fill>
              <CarImage
                imageKey={findExteriorImageKey(
                  model,
                  grade.id,
                  model.colours.find(({ kind }) => kind === 'body')?.id,
                )}
                style={styles.image}
              />
            </Column>
          ))}
        </Row>
        <RowGroup>
          <SwitchRow
            title={t('showroom.compare.differencesOnly')}
            value={isDifferencesOnly}
            onValueChange={setIsDifferencesOnly}
          />
        </RowGroup>
      </Column>
      {groups.map(group => (
        <ComparisonTable
          key={group.title}
          group={group}
          columnNames={columnNames}
        />
      ))}
      {groups.length === 0 && (
        <Notice message={t('showroom.compare.noDifferences')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pickers: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  image: { borderRadius: radii.button },
});
