import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CAR_IMAGE_ASPECT_RATIO } from '../../components/showroom/CarImage';
import { ExploreRows } from '../../components/showroom/ExploreRows';
import {
  EquipmentList,
  SpecificationGrid,
} from '../../components/showroom/GradeDetails';
import { KeyFigures } from '../../components/showroom/KeyFigures';
import { useModelCategory } from '../../components/showroom/ModelCard';
import { PurchaseFacts } from '../../components/showroom/PurchaseFacts';
import { UnavailableModel } from '../../components/showroom/UnavailableModel';
import {
  Column,
  Divider,
  Gallery,
  HeroScreen,
  PriceFooter,
  QueryState,
  Screen,
  Section,
  SegmentedControl,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../components/ui';
import { useModelQuery } from '../../hooks/useCatalogue';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api';
import { radii, sizes, spacing } from '../../theme';
import { listGalleryImageKeys } from '../../utils/catalogue';

export function ModelDetailScreen({
  route,
}: ScreenProps<'ModelDetail'>): ReactNode {
  const modelQuery = useModelQuery(route.params.modelId);
  const [gradeId, setGradeId] = useState<string>();
  const model = modelQuery.data;
  const grade =
    model?.grades.find(({ id }) => id === gradeId) ?? model?.grades[0];

  if (model && grade) {
    return (
      <ModelDetail model={model} grade={grade} onGradeChange={setGradeId} />
    );
  }
  return (
    <Screen title="">
      <QueryState query={modelQuery} skeleton={<ModelDetailSkeleton />}>
        {() => <UnavailableModel />}
      </QueryState>
    </Screen>
  );
}

function ModelDetailSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Column align="center" gap="xs">
        <Skeleton width="40%" height={32} />
        <Skeleton width="60%" />
      </Column>
      <Skeleton aspectRatio={CAR_IMAGE_ASPECT_RATIO} radius={radii.card} />
      <Skeleton height={48} />
      <Skeleton width="35%" />
      <Skeleton />
      <Skeleton width="80%" />
    </SkeletonGroup>
  );
}

interface ModelDetailProps {
  model: Schemas['Model'];
  grade: Schemas['Grade'];
  onGradeChange: (gradeId: string) => void;
}

function ModelDetail({
  model,
  grade,
  onGradeChange,
}: ModelDetailProps): ReactNode {
  const { t, localizeText } = useI18n();
  const navigation = useAppNavigation();
  const category = useModelCategory(model);
  const name = localizeText(model.name);

  return (
    <HeroScreen
      title={name}
      hero={
        <>
          <Column align="center" style={styles.heading}>
            <Text role="heading" variant="display" align="center">
              {name}
            </Text>
            <Text color="textSecondary" align="center">
              {localizeText(model.tagline)}
            </Text>
          </Column>
          <Gallery
            imageKeys={listGalleryImageKeys(model)}
            label={name}
            aspectRatio={CAR_IMAGE_ASPECT_RATIO}
          />
        </>
      }
      footer={
        <PriceFooter
          label={t('showroom.gradePrice', { grade: localizeText(grade.name) })}
          amountJpy={grade.priceWithTaxJpy}
          action={{
            label: t('showroom.buildQuote'),
            onPress: () =>
              navigation.navigate('Configurator', {
                modelId: model.id,
                gradeId: grade.id,
              }),
          }}
        />
      }
    >
      <Column gap="md">
        <Column gap="xxs">
          <KeyFigures model={model} />
          <Text variant="caption" color="textPlaceholder">
            {t('showroom.keyFiguresNote')}
          </Text>
        </Column>
        <Divider />
        <Column gap="xxs">
          <Text variant="label" color="primaryText">
            {category}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {localizeText(model.description)}
          </Text>
        </Column>
      </Column>
      <Section title={t('showroom.grade')}>
        <SegmentedControl
          label={t('showroom.grade')}
          options={model.grades.map(({ id, name }) => ({
            value: id,
            label: localizeText(name),
          }))}
          value={grade.id}
          onChange={onGradeChange}
        />
        <Text variant="bodySmall" color="textSecondary">
          {localizeText(grade.description)}
        </Text>
      </Section>
      <SpecificationGrid grade={grade} />
      <EquipmentList grade={grade} />
      <PurchaseFacts leadTime={grade.leadTime} subsidyJpy={grade.subsidyJpy} />
      <ExploreRows modelId={model.id} gradeId={grade.id} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingTop: sizes.touchTarget,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
});
