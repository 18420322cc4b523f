import { Form } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, client, CURSOR_PAGING, type Schemas } from '../../api/client';
import { getPublicMediaUrl } from '../../api/files';
import { AddButton } from '../../components/AddButton';
import { PagedTable } from '../../components/DataTable';
import { LocalizedTextField } from '../../components/LocalizedTextField';
import { MediaUpload } from '../../components/MediaUpload';
import { NumberInput } from '../../components/NumberInput';
import { Page } from '../../components/Page';
import { Thumbnail } from '../../components/Thumbnail';
import { getLocalizedText } from '../../utils/format';
import { createRangeRule, REQUIRED_RULES } from '../../utils/rules';
import { RowActions } from './RecordButtons';

const MAX_DURATION_SEC = 65_535;
const STREAM_KEY_PATH = ['details', 'streamKey'];
const DURATION_PATH = ['details', 'durationSec'];

function formatDuration(durationSec: number): string {
  return `${Math.floor(durationSec / 60)}:${`${durationSec % 60}`.padStart(2, '0')}`;
}

export function VideosPage(): ReactNode {
  const { t } = useTranslation();
  const query = api.useInfiniteQuery('get', '/videos', {}, CURSOR_PAGING);
  return (
    <Page
      title={t('catalogue.videos.title')}
      description={t('catalogue.videos.description')}
      actions={
        <AddButton<Schemas['VideoUpdate']>
          label={t('catalogue.videos.add')}
          onSubmit={({ details }) =>
            client.POST('/operator/videos', { body: details })
          }
        >
          <VideoFields />
        </AddButton>
      }
    >
      <PagedTable<Schemas['Video']>
        query={query}
        empty={t('catalogue.videos.empty')}
        columns={[
          {
            title: t('catalogue.videos.videoTitle'),
            render: (_, video) => (
              <Thumbnail imageKey={video.thumbKey} width={160}>
                {getLocalizedText(video.title)}
              </Thumbnail>
            ),
          },
          {
            title: t('catalogue.videos.duration'),
            render: (_, video) => formatDuration(video.durationSec),
          },
          {
            render: (_, video) => {
              const params = { path: { id: video.id } };
              return (
                <RowActions<Schemas['VideoUpdate']>
                  name={getLocalizedText(video.title)}
                  initialValues={{ version: video.version, details: video }}
                  onSubmit={body =>
                    client.PUT('/operator/videos/{id}', { params, body })
                  }
                  onDelete={() =>
                    client.DELETE('/operator/videos/{id}', { params })
                  }
                >
                  <VideoFields />
                </RowActions>
              );
            },
          },
        ]}
      />
    </Page>
  );
}

function VideoFields(): ReactNode {
  const { t } = useTranslation();
  const form = Form.useFormInstance();
  const streamKey = Form.useWatch<string | null>(STREAM_KEY_PATH);
  return (
    <>
      <LocalizedTextField
        name={['details', 'title']}
        label={t('catalogue.videos.videoTitle')}
      />
      <div className="field-row">
        <Form.Item
          name={STREAM_KEY_PATH}
          label={t('catalogue.videos.file')}
          extra={t('catalogue.videos.fileHint')}
          rules={REQUIRED_RULES}
        >
          <MediaUpload
            kind="video"
            width="100%"
            height={184}
            label={t('catalogue.videos.file')}
          />
        </Form.Item>
        <Form.Item
          name={['details', 'thumbKey']}
          label={t('catalogue.videos.thumbnail')}
          rules={REQUIRED_RULES}
        >
          <MediaUpload
            width="100%"
            height={184}
            label={t('catalogue.videos.thumbnail')}
          />
        </Form.Item>
      </div>
      <Form.Item
        name={DURATION_PATH}
        label={t('catalogue.videos.duration')}
        extra={t('catalogue.videos.durationHint')}
        rules={[...REQUIRED_RULES, createRangeRule(1, MAX_DURATION_SEC)]}
      >
        <NumberInput suffix={t('catalogue.videos.seconds')} />
      </Form.Item>
      {streamKey && form.isFieldTouched(STREAM_KEY_PATH) && (
        <video
          hidden
          preload="metadata"
          src={getPublicMediaUrl(streamKey)}
          onLoadedMetadata={event =>
            form.setFieldValue(
              DURATION_PATH,
              Math.round(event.currentTarget.duration),
            )
          }
        />
      )}
    </>
  );
}
