import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { formatSignedYen, useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { createThemedStyles, radii, sizes } from '../../theme';
import { RemoteImage, RowGroup, Section, SwitchRow } from '../ui';

const NARROW_SCREEN_WIDTH = 360;
/** Leaves a name nine full-width characters on a screen 320 wide. */
const NARROW_IMAGE_SIZE = 32;

interface AccessoryListProps {
  accessories: readonly Schemas['Accessory'][];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  disabled: boolean;
}

export function AccessoryList({
  accessories,
  selectedIds,
  onChange,
  disabled,
}: AccessoryListProps): ReactNode {
  const { t, localizeText } = useI18n();
  const styles = useStyles();
  const isNarrowScreen = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  return (
    accessories.length > 0 && (
      <Section
        title={t('quote.groups.accessories')}
        description={t('quote.accessoryPrices')}
      >
        <RowGroup>
          {accessories.map(({ id, name, imageKey, totalWithTaxJpy }) => (
            <SwitchRow
              key={id}
              title={localizeText(name)}
              description={formatSignedYen(totalWithTaxJpy)}
              leading={
                <RemoteImage
                  contentFit="contain"
                  imageKey={imageKey}
                  style={[styles.image, isNarrowScreen && styles.narrowImage]}
                />
              }
              value={selectedIds.includes(id)}
              disabled={disabled}
              onValueChange={isSelected =>
                onChange(
                  isSelected
                    ? [...selectedIds, id]
                    : selectedIds.filter(selectedId => selectedId !== id),
                )
              }
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
}

const useStyles = createThemedStyles(colors => ({
  image: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.input,
    backgroundColor: colors.thumbnail,
  },
  narrowImage: {
    width: NARROW_IMAGE_SIZE,
    height: NARROW_IMAGE_SIZE,
    borderRadius: radii.input / 2,
  },
}));
