import { selectionAsync } from 'expo-haptics';
import { useCallback, useState } from 'react';
import type { ReactNode } from 'react';

import { isInteriorView, type View } from '../../../viewer/src/protocol';
import { useI18n } from '../../i18n';
import type { CarConfiguration } from '../../utils/carConfiguration';
import { PriceFooter, Screen } from '../ui';
import { CarStage } from './CarStage';
import { ColourPicker } from './ColourPicker';
import { GradeCards } from './GradeCards';
import { calculateVehiclePrice, type CarSelection } from './selection';
import { useViewerStatus } from './useViewerStatus';
import { ViewerNotice } from './ViewerNotice';

interface ConfiguratorProps {
  selection: CarSelection;
  taxPercent: number;
  shareButton: ReactNode;
  onChange: (change: Partial<CarConfiguration>) => void;
  onNext: () => void;
}

/** Turns to the exterior or the interior, whichever shows `change`. */
function getRevealingView(view: View, change: Partial<CarConfiguration>): View {
  const isInteriorChange = 'interiorColourId' in change;
  if (isInteriorChange === isInteriorView(view)) {
    return view;
  }
  return isInteriorChange ? 'driver' : 'front';
}

export function Configurator({
  selection,
  taxPercent,
  shareButton,
  onChange,
  onNext,
}: ConfiguratorProps): ReactNode {
  const { t, localizeText } = useI18n();
  const [view, setView] = useState<View>('front');
  const [viewerStatus, dispatchViewerEvent] = useViewerStatus();
  const { model, grade, bodyColour, interiorColour } = selection;
  const price = calculateVehiclePrice(selection, taxPercent);

  // Stable, so that choosing an option does not render the other pickers.
  const selectOption = useCallback(
    (change: Partial<CarConfiguration>): void => {
      setView(current => getRevealingView(current, change));
      void selectionAsync();
      onChange(change);
    },
    [onChange],
  );

  return (
    <Screen
      title={localizeText(model.name)}
      headerRight={shareButton}
      top={
        <CarStage
          selection={selection}
          view={view}
          onViewChange={setView}
          viewerStatus={viewerStatus}
          onViewerEvent={dispatchViewerEvent}
        />
      }
      footer={
        <PriceFooter
          label={t('configurator.priceWithTax')}
          amountJpy={price.withTaxJpy}
          note={t('configurator.priceBeforeTax', {
            amountJpy: price.beforeTaxJpy,
          })}
          action={{ label: t('common.next'), onPress: onNext }}
        />
      }
    >
      {model.viewer && (
        <ViewerNotice
          phase={viewerStatus.phase}
          onRetry={() => dispatchViewerEvent({ type: 'retry' })}
        />
      )}
      <GradeCards
        grades={model.grades}
        selectedGrade={grade}
        onSelect={selectOption}
      />
      <ColourPicker
        model={model}
        selectedColour={bodyColour}
        onSelect={selectOption}
      />
      <ColourPicker
        model={model}
        selectedColour={interiorColour}
        onSelect={selectOption}
      />
    </Screen>
  );
}
