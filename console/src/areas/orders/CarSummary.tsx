import { Flex } from 'antd';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/client';
import { getPublicMediaUrl } from '../../api/files';
import { TextPair } from '../../components/TextPair';
import { localize } from '../../utils/format';

interface CarSummaryProps {
  car: Schemas['CarDescription'];
  imageWidth: number;
}

export function CarSummary({ car, imageWidth }: CarSummaryProps): ReactNode {
  return (
    <Flex align="center" gap={12}>
      {car.imageKey && (
        <img
          alt=""
          loading="lazy"
          src={getPublicMediaUrl(car.imageKey)}
          style={{
            width: imageWidth,
            aspectRatio: '16 / 10',
            objectFit: 'contain',
          }}
        />
      )}
      <TextPair
        primary={`${localize(car.modelName)} ${localize(car.gradeName)}`}
        secondary={`${localize(car.bodyColour.name)} / ${localize(car.interiorColour.name)}`}
      />
    </Flex>
  );
}
