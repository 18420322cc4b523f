import { memo } from 'react';
import type { ReactNode } from 'react';

import { formatSignedYen, useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { createThemedStyles, radii, sizes } from '../../theme';
import type { CarConfiguration } from '../../utils/carConfiguration';
import { ColourSwatch } from '../showroom/ColourSwatch';
import { PressableScale, Row, Section, Text } from '../ui';
import { listColours } from './selection';

type Colour = Schemas['Colour'];

const RING_WIDTH = 2;
const SWATCH_SIZE = sizes.touchTarget - 4 * RING_WIDTH;

interface ColourPickerProps {
  model: Schemas['Model'];
  selectedColour: Colour;
  onSelect: (change: Partial<CarConfiguration>) => void;
}

/** Offers the model's colours of the same kind as `selectedColour`. */
export const ColourPicker = memo(function ColourPicker({
  model,
  selectedColour,
  onSelect,
}: ColourPickerProps): ReactNode {
  const { t, localizeText } = useI18n();
  const styles = useStyles();
  const { kind } = selectedColour;
  const title = t(`configurator.${kind}Colour`);

  function formatSurcharge({ surchargeWithTaxJpy }: Colour): string {
    return surchargeWithTaxJpy === 0
      ? t('configurator.noSurcharge')
      : formatSignedYen(surchargeWithTaxJpy);
  }

  return (
    <Section
      title={title}
      description={localizeText(selectedColour.name)}
      action={<Text variant="label">{formatSurcharge(selectedColour)}</Text>}
    >
      <Row role="radiogroup" aria-label={title} wrap style={styles.swatches}>
        {listColours(model, kind).map(colour => (
          <PressableScale
            key={colour.id}
            role="radio"
            aria-label={`${localizeText(colour.name)}, ${formatSurcharge(colour)}`}
            aria-checked={colour === selectedColour}
            onPress={() => onSelect({ [`${kind}ColourId`]: colour.id })}
            pressedScale={0.9}
            style={[
              styles.ring,
              colour === selectedColour && styles.selectedRing,
            ]}
          >
            <ColourSwatch hex={colour.hex} size={SWATCH_SIZE} />
          </PressableScale>
        ))}
      </Row>
    </Section>
  );
});

const useStyles = createThemedStyles(colors => ({
  // Six swatches fit in one line at a width of 320.
  swatches: { gap: 3 },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radii.full,
  },
  selectedRing: { borderColor: colors.primaryText },
}));
