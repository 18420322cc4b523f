import { PictureOutlined } from '@ant-design/icons';
import { Card, Form, Tabs, Typography } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/client';
import { EmptyState } from '../../../components/EmptyState';
import { MediaUpload } from '../../../components/MediaUpload';
import { PageForm } from '../../../components/PageForm';
import { getLocalizedText } from '../../../utils/format';
import styles from '../catalogue.module.css';
import { ColourLabel } from '../ColourLabel';
import { selectColours, updateModel, type ModelRecords } from '../records';

const ANGLES: Schemas['ExteriorAngle'][] = ['front', 'side', 'rear'];
const INTERIOR_VIEWS: Schemas['InteriorView'][] = ['driver', 'seats'];
const INTERIOR_SET_ID = 'interior';

/** `imageKeys` has one entry per cell of the grids, under `getCellName`. */
interface ImageSetValues {
  model: Schemas['ModelRecord'];
  imageKeys: Record<string, string | null>;
}

/** `setId` is a grade's id, or `INTERIOR_SET_ID`. */
function getCellName(setId: string, colourId: string, view: string): string {
  return `${setId}/${colourId}/${view}`;
}

function listImageKeys({
  exteriorImages,
  interiorImages,
}: Schemas['ModelDetails']): ImageSetValues['imageKeys'] {
  return Object.fromEntries([
    ...exteriorImages.map(
      image =>
        [
          getCellName(image.gradeId, image.colourId, image.angle),
          image.imageKey,
        ] as const,
    ),
    ...interiorImages.map(
      image =>
        [
          getCellName(INTERIOR_SET_ID, image.colourId, image.view),
          image.imageKey,
        ] as const,
    ),
  ]);
}

export function ImageSetsTab({
  model,
  grades,
  colours,
}: ModelRecords): ReactNode {
  const { t } = useTranslation();
  const bodyColours = selectColours(colours, 'body');
  const interiorColours = selectColours(colours, 'interior');

  function saveImageSets({
    model: record,
    imageKeys,
  }: ImageSetValues): Promise<unknown> {
    const exteriorImages = grades.flatMap(({ id: gradeId }) =>
      bodyColours.flatMap(({ id: colourId }) =>
        ANGLES.flatMap(angle => {
          const imageKey = imageKeys[getCellName(gradeId, colourId, angle)];
          return imageKey ? { gradeId, colourId, angle, imageKey } : [];
        }),
      ),
    );
    const interiorImages = interiorColours.flatMap(({ id: colourId }) =>
      INTERIOR_VIEWS.flatMap(view => {
        const imageKey =
          imageKeys[getCellName(INTERIOR_SET_ID, colourId, view)];
        return imageKey ? { colourId, view, imageKey } : [];
      }),
    );
    return updateModel({
      ...record,
      details: { ...record.details, exteriorImages, interiorImages },
    });
  }

  if (grades.length === 0 || colours.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={<PictureOutlined />}
          title={t('catalogue.imageSets.empty')}
        />
      </Card>
    );
  }
  const exteriorTabs = grades.map(({ id, details }) => ({
    key: id,
    label: getLocalizedText(details.name),
    children: <ImageGrid setId={id} colours={bodyColours} views={ANGLES} />,
  }));
  const interiorTab = {
    key: INTERIOR_SET_ID,
    label: t('catalogue.imageSets.interior'),
    children: (
      <ImageGrid
        setId={INTERIOR_SET_ID}
        colours={interiorColours}
        views={INTERIOR_VIEWS}
      />
    ),
  };
  return (
    <Card>
      <Typography.Paragraph type="secondary">
        {t('catalogue.imageSets.description')}
      </Typography.Paragraph>
      <PageForm
        initialValues={{ model, imageKeys: listImageKeys(model.details) }}
        onSubmit={saveImageSets}
      >
        <Tabs type="card" items={[...exteriorTabs, interiorTab]} />
      </PageForm>
    </Card>
  );
}

interface ImageGridProps {
  setId: string;
  colours: Schemas['ColourRecord'][];
  views: (Schemas['ExteriorAngle'] | Schemas['InteriorView'])[];
}

function ImageGrid({ setId, colours, views }: ImageGridProps): ReactNode {
  const { t } = useTranslation();
  return (
    <table className={styles.imageGrid}>
      <thead>
        <tr>
          <td />
          {views.map(view => (
            <th key={view} scope="col">
              {t(`catalogue.views.${view}`)}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {colours.map(colour => (
          <tr key={colour.id}>
            <th scope="row">
              <ColourLabel colour={colour} />
            </th>
            {views.map(view => (
              <td key={view}>
                <Form.Item
                  noStyle
                  name={['imageKeys', getCellName(setId, colour.id, view)]}
                >
                  <MediaUpload
                    width={208}
                    height={130}
                    label={`${getLocalizedText(colour.details.name)}, ${t(`catalogue.views.${view}`)}`}
                  />
                </Form.Item>
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
