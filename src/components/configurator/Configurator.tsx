import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { isInteriorView, type View } from '../../../viewer/src/protocol';
import { useI18n } from '../../i18n';
import type { CarConfiguration } from '../../utils/carConfiguration';
import { PriceFooter, Screen } from '../ui';
import { CarStage } from './CarStage';
import { ColourPicker } from './ColourPicker';
import { GradeCards } from './GradeCards';
import {
  calculateVehiclePrice,
  listColours,
  type CarSelection,
} from './selection';
import { useViewerStatus } from './useViewerStatus';
import { ViewerNotice } from './ViewerNotice';

interface ConfiguratorProps {
  selection: CarSelection;
  taxPercent: number;
  shareButton: ReactNode;
  onChange: (change: Partial<CarConfiguration>) => void;
  onNext: () => void;
}

export function Configurator({
  selection,
  taxPercent,
  shareButton,
  onChange,
  onNext,
}: ConfiguratorProps): ReactNode {
  const { t, localize } = useI18n();
  const [view, setView] = useState<View>('front');
  const [viewerStatus, dispatchViewerEvent] = useViewerStatus();
  const { model, grade, bodyColour, interiorColour } = selection;
  const price = calculateVehiclePrice(selection, taxPercent);

  /** Also turns to the exterior or the interior, whichever shows the change. */
  function selectOption(change: Partial<CarConfiguration>): void {
    const isInteriorChange = 'interiorColourId' in change;
    if (isInteriorChange !== isInteriorView(view)) {
      setView(isInteriorChange ? 'driver' : 'front');
    }
    void selectionAsync();
    onChange(change);
  }

  return (
    <Screen
      title={localize(model.name)}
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
        onSelect={gradeId => selectOption({ gradeId })}
      />
      <ColourPicker
        title={t('configurator.bodyColour')}
        colours={listColours(model, 'body')}
        selectedColour={bodyColour}
        onSelect={bodyColourId => selectOption({ bodyColourId })}
      />
      <ColourPicker
        title={t('configurator.interiorColour')}
        colours={listColours(model, 'interior')}
        selectedColour={interiorColour}
        onSelect={interiorColourId => selectOption({ interiorColourId })}
      />
    </Screen>
  );
}
