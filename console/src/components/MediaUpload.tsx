import { CloudUploadOutlined, CodeSandboxOutlined } from '@ant-design/icons';
import { Button, Flex, Form, Progress, Typography, Upload } from 'antd';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import { getPublicMediaUrl, uploadFile } from '../api/files';
import { getErrorMessage } from '../i18n/messages';
import { trackUpload } from './formUploads';
import styles from './MediaUpload.module.css';

const MEBIBYTE = 1024 * 1024;
const MEDIA_KINDS = {
  image: {
    accept: '.png,.jpg,.jpeg,.webp',
    maxMebibytes: 50,
    apiKind: 'image',
  },
  video: { accept: '.mp4', maxMebibytes: 500, apiKind: 'video' },
  model: { accept: '.glb', maxMebibytes: 50, apiKind: 'glb' },
};

interface MediaUploadProps {
  kind?: keyof typeof MEDIA_KINDS;
  /** The media key. */
  value?: string | null;
  onChange?(key: string | null): void;
  id?: string;
  width?: number | string;
  height?: number;
  /** The accessible name of a control that has no visible label. */
  label?: string;
}

/** A form control that uploads one public file. */
export function MediaUpload({
  kind = 'image',
  value,
  onChange,
  id,
  width = 240,
  height = 150,
  label,
}: MediaUploadProps): ReactNode {
  const { t } = useTranslation();
  const form = Form.useFormInstance();
  const [percent, setPercent] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { accept, maxMebibytes, apiKind } = MEDIA_KINDS[kind];

  async function uploadMedia(file: File): Promise<void> {
    if (file.size > maxMebibytes * MEBIBYTE) {
      setErrorMessage(t('common.upload.tooLarge', { maxMebibytes }));
      return;
    }
    setErrorMessage(null);
    setPercent(0);
    try {
      const url = `/operator/uploads/media?kind=${apiKind}`;
      const { key } = await trackUpload(
        form,
        uploadFile<Schemas['UploadedMedia']>(url, file, setPercent),
      );
      onChange?.(key);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    setPercent(null);
  }

  function renderContent(): ReactNode {
    if (percent !== null) {
      return <Progress type="circle" size={56} percent={percent} />;
    }
    if (!value) {
      return (
        <>
          <CloudUploadOutlined aria-hidden className={styles.icon} />
          {t('common.upload.choose')}
          <small>{t(`common.upload.${kind}`)}</small>
        </>
      );
    }
    const url = getPublicMediaUrl(value);
    return {
      image: <img src={url} alt={t('common.upload.preview')} />,
      video: <video src={url} controls preload="metadata" />,
      model: (
        <>
          <CodeSandboxOutlined aria-hidden className={styles.icon} />
          {t('common.upload.modelUploaded')}
        </>
      ),
    }[kind];
  }

  return (
    <Flex
      vertical
      gap={4}
      role="group"
      aria-label={label}
      className={styles.upload}
      style={{ width }}
    >
      <Upload.Dragger
        id={id}
        accept={accept}
        showUploadList={false}
        disabled={percent !== null}
        openFileDialogOnClick={!(value && kind === 'video')}
        customRequest={({ file }) => void uploadMedia(file as File)}
      >
        <div className={styles.content} style={{ height }}>
          {renderContent()}
        </div>
      </Upload.Dragger>
      {value && (
        <Button type="link" size="small" onClick={() => onChange?.(null)}>
          {t('common.remove')}
        </Button>
      )}
      {errorMessage && (
        <Typography.Text type="danger" role="alert">
          {errorMessage}
        </Typography.Text>
      )}
    </Flex>
  );
}
