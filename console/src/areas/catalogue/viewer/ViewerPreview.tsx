import { Flex, Segmented, Select, Typography } from 'antd';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { View, ViewerState } from '../../../../../viewer/src/protocol';
import type { Schemas } from '../../../api/client';
import styles from '../catalogue.module.css';
import { createRecordOptions } from '../fields';
import { selectColours, type ModelRecords } from '../records';
import { ViewerFrame, type GlbNames } from './ViewerFrame';

const VIEWS: View[] = ['front', 'side', 'rear', 'driver', 'rearSeat'];
/** Shown until the model has colours of its own. */
const SAMPLE_COLOUR = { hex: '#4F46E5', finish: 'solid' } as const;

interface ViewerPreviewProps extends Omit<ModelRecords, 'model'> {
  viewer: Schemas['ViewerModel'];
  onLoad(names: GlbNames): void;
}

/** The app's viewer with the unsaved mapping, and controls for what a shopper can choose. */
export function ViewerPreview({
  viewer,
  grades,
  colours,
  onLoad,
}: ViewerPreviewProps): ReactNode {
  const { t } = useTranslation();
  const bodyColours = selectColours(colours, 'body');
  const interiorColours = selectColours(colours, 'interior');
  const [view, setView] = useState<View>('front');
  const [gradeId, setGradeId] = useState(grades[0]?.id);
  const [bodyColourId, setBodyColourId] = useState(bodyColours[0]?.id);
  const [interiorColourId, setInteriorColourId] = useState(
    interiorColours[0]?.id,
  );
  const state: ViewerState = {
    model: {
      ...viewer,
      optionalNodeNames: grades.flatMap(
        ({ details }) => details.viewerNodeNames,
      ),
    },
    selection: {
      gradeNodeNames:
        grades.find(({ id }) => id === gradeId)?.details.viewerNodeNames ?? [],
      bodyColour:
        colours.find(({ id }) => id === bodyColourId)?.details ?? SAMPLE_COLOUR,
      interiorColour:
        colours.find(({ id }) => id === interiorColourId)?.details ??
        SAMPLE_COLOUR,
    },
    view,
    theme: 'light',
    isPaused: false,
  };
  const isViewMissing = (name: View): boolean =>
    (name === 'driver' && !viewer.driverCamera) ||
    (name === 'rearSeat' && !viewer.rearSeatCamera);

  return (
    <Flex vertical gap={12} className={styles.sticky}>
      <ViewerFrame glbKey={viewer.glbKey} state={state} onLoad={onLoad} />
      <Segmented<View>
        block
        value={view}
        onChange={setView}
        options={VIEWS.map(name => ({
          value: name,
          label: t(`catalogue.views.${name}`),
          disabled: isViewMissing(name),
        }))}
      />
      <div className="field-row">
        <Select
          aria-label={t('catalogue.grades.title')}
          value={gradeId}
          onChange={setGradeId}
          options={createRecordOptions(grades)}
        />
        <Select
          aria-label={t('catalogue.colours.body.title')}
          value={bodyColourId}
          onChange={setBodyColourId}
          options={createRecordOptions(bodyColours)}
        />
        <Select
          aria-label={t('catalogue.colours.interior.title')}
          value={interiorColourId}
          onChange={setInteriorColourId}
          options={createRecordOptions(interiorColours)}
        />
      </div>
      <Typography.Text type="secondary">
        {t('catalogue.viewer.previewHint')}
      </Typography.Text>
    </Flex>
  );
}
