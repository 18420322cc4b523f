import { Flex } from 'antd';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/client';
import { getPublicMediaUrl } from '../../api/files';
import { TextPair } from '../../components/TextPair';
import { getLocalizedText } from '../../utils/format';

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
        primary={`${getLocalizedText(car.modelName)} ${getLocalizedText(car.gradeName)}`}
        secondary={`${getLocalizedText(car.bodyColour.name)} / ${getLocalizedText(car.interiorColour.name)}`}
      />
    </Flex>
  );
}
