import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { spacing } from '../../theme';
import {
  Accordion,
  Card,
  Column,
  Icon,
  IconTile,
  Row,
  RowGroup,
  Section,
  Text,
} from '../ui';
import type { IconName } from '../ui';
import { listSpecifications } from './specifications';

type Grade = Schemas['Grade'];
type EquipmentCategory = Grade['equipment'][number]['category'];

const CATEGORY_ICONS: Record<EquipmentCategory, IconName> = {
  safety: 'shield-checkmark-outline',
  comfort: 'thermometer-outline',
  technology: 'hardware-chip-outline',
  exterior: 'car-sport-outline',
};

export const EQUIPMENT_CATEGORIES = Object.keys(
  CATEGORY_ICONS,
) as EquipmentCategory[];

export function SpecificationGrid({ grade }: { grade: Grade }): ReactNode {
  const { t } = useI18n();
  const specifications = listSpecifications(grade.specs, t).filter(
    ({ value }) => value !== null,
  );
  return (
    <Section title={t('showroom.specifications')}>
      <Card style={styles.grid}>
        {specifications.map(({ icon, label, value }) => (
          <Row
            key={label}
            accessible
            gap="xs"
            align="flex-start"
            style={styles.cell}
          >
            <IconTile name={icon} size={32} />
            <Column fill>
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
              <Text variant="label">{value}</Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

export function EquipmentList({ grade }: { grade: Grade }): ReactNode {
  const { t, localizeText } = useI18n();
  const groups = EQUIPMENT_CATEGORIES.map(category => ({
    category,
    items: grade.equipment.filter(item => item.category === category),
  })).filter(({ items }) => items.length > 0);

  return (
    groups.length > 0 && (
      <Section title={t('showroom.equipment')}>
        <RowGroup>
          {groups.map(({ category, items }, index) => (
            <Accordion
              key={category}
              icon={CATEGORY_ICONS[category]}
              title={t(`showroom.equipmentCategories.${category}`)}
              isInitiallyOpen={index === 0}
            >
              {items.map(({ name }) => (
                <Row
                  key={name.ja}
                  gap="sm"
                  align="flex-start"
                  style={styles.item}
                >
                  <Icon name="checkmark" color="primaryText" />
                  <Text variant="bodySmall" style={styles.itemName}>
                    {localizeText(name)}
                  </Text>
                </Row>
              ))}
            </Accordion>
          ))}
        </RowGroup>
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    columnGap: 0,
    paddingRight: spacing.xs,
  },
  cell: { width: '50%', paddingRight: spacing.xxs },
  item: { paddingLeft: spacing.xs },
  itemName: { flex: 1, paddingLeft: spacing.xs },
});
