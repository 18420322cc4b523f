import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { isInteriorView, type View } from '../../../viewer/src/protocol';
import { useI18n } from '../../i18n';
import { durations } from '../../theme';
import { RemoteImage } from '../ui';
import { findStillKey, getStillName, type CarSelection } from './selection';

interface CarStillProps {
  selection: CarSelection;
  view: View;
}

/** The 2D image. It has the 3D view's framing, so fading it out is a cross-fade. */
export function CarStill({ selection, view }: CarStillProps): ReactNode {
  const { t, localizeText } = useI18n();
  const isInterior = isInteriorView(view);
  const colour = isInterior ? selection.interiorColour : selection.bodyColour;
  return (
    <Animated.View
      exiting={FadeOut.duration(durations.normal)}
      style={StyleSheet.absoluteFill}
    >
      <RemoteImage
        imageKey={findStillKey(selection, view)}
        label={t('configurator.imageLabel', {
          model: localizeText(selection.model.name),
          colour: localizeText(colour.name),
          view: t(`configurator.views.${getStillName(view)}`),
        })}
        contentFit={isInterior ? 'cover' : 'contain'}
        placeholderIcon="car-sport-outline"
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
