import { Checkbox, Flex, Typography } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/client';
import { NumberInput } from '../../../components/NumberInput';
import styles from '../catalogue.module.css';

type Camera = Schemas['ViewerCamera'];

const AXES = ['x', 'y', 'z'];
const POINT_NAMES = ['position', 'target'] as const;
const DEFAULT_CAMERA: Camera = { position: [0, 1.1, 0], target: [1, 1, 0] };

interface CameraInputProps {
  id?: string;
  value?: Camera | null;
  onChange?(camera: Camera | null): void;
}

/** A form control for a seat's viewpoint, which is null while its checkbox is off. */
export function CameraInput({
  id,
  value,
  onChange,
}: CameraInputProps): ReactNode {
  const { t } = useTranslation();

  function setCoordinate(
    camera: Camera,
    pointName: keyof Camera,
    index: number,
    coordinate: number | null,
  ): void {
    if (coordinate !== null) {
      const point: Camera['position'] = [...camera[pointName]];
      point[index] = coordinate;
      onChange?.({ ...camera, [pointName]: point });
    }
  }

  return (
    <Flex vertical gap={8}>
      <Checkbox
        id={id}
        checked={Boolean(value)}
        onChange={event =>
          onChange?.(event.target.checked ? DEFAULT_CAMERA : null)
        }
      >
        {t('catalogue.viewer.hasCamera')}
      </Checkbox>
      {value &&
        POINT_NAMES.map(pointName => (
          <div key={pointName} className={styles.pointRow}>
            <Typography.Text type="secondary">
              {t(`catalogue.viewer.${pointName}`)}
            </Typography.Text>
            {AXES.map((axis, index) => (
              <NumberInput
                key={axis}
                prefix={axis}
                step={0.05}
                aria-label={`${t(`catalogue.viewer.${pointName}`)} ${axis}`}
                value={value[pointName][index]}
                onChange={coordinate =>
                  setCoordinate(value, pointName, index, coordinate)
                }
              />
            ))}
          </div>
        ))}
    </Flex>
  );
}
