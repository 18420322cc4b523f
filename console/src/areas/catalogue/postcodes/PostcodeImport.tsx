import { UploadOutlined } from '@ant-design/icons';
import { useMutation } from '@tanstack/react-query';
import {
  Alert,
  App,
  Button,
  Card,
  Flex,
  Progress,
  Statistic,
  Typography,
  Upload,
} from 'antd';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '../../../api/client';
import { uploadFile } from '../../../api/files';
import { ErrorAlert } from '../../../components/ErrorAlert';
import { QueryState } from '../../../components/QueryState';

const MAX_FILE_MEBIBYTES = 50;

export function PostcodeImport(): ReactNode {
  const { t } = useTranslation();
  const query = api.useQuery('get', '/operator/postcode-counts');
  const { message } = App.useApp();
  const [percent, setPercent] = useState(0);
  const mutation = useMutation({
    mutationFn: (file: File) =>
      uploadFile<Schemas['PostcodeImport']>(
        '/operator/uploads/postcodes',
        file,
        setPercent,
      ),
  });

  function importFile(file: File): void {
    if (file.size > MAX_FILE_MEBIBYTES * 2 ** 20) {
      message.error(
        t('common.upload.tooLarge', { maxMebibytes: MAX_FILE_MEBIBYTES }),
      );
      return;
    }
    setPercent(0);
    mutation.mutate(file);
  }

  return (
    <QueryState query={query}>
      {counts => (
        <Card
          title={t('catalogue.postcodes.importTitle')}
          extra={
            <Upload
              accept=".csv"
              showUploadList={false}
              disabled={mutation.isPending}
              customRequest={({ file }) => importFile(file as File)}
            >
              <Button
                icon={<UploadOutlined aria-hidden />}
                loading={mutation.isPending}
              >
                {t('catalogue.postcodes.import')}
              </Button>
            </Upload>
          }
        >
          <Flex vertical gap={16}>
            <Typography.Text type="secondary">
              {t('catalogue.postcodes.importHint')}
            </Typography.Text>
            <Flex gap={64} wrap>
              <Statistic
                title={t('catalogue.postcodes.townCount')}
                value={counts.townPostcodeCount}
              />
              <Statistic
                title={t('catalogue.postcodes.businessCount')}
                value={counts.businessPostcodeCount}
              />
            </Flex>
            {counts.townPostcodeCount === 0 && (
              <Alert
                type="warning"
                showIcon
                title={t('catalogue.postcodes.empty')}
              />
            )}
            {mutation.isPending && (
              <Progress percent={percent} status="active" />
            )}
            {mutation.isSuccess && (
              <Alert
                type="success"
                showIcon
                title={t('catalogue.postcodes.imported', {
                  rowCount: mutation.data.rowCount.toLocaleString('en-US'),
                })}
              />
            )}
            <ErrorAlert error={mutation.error} />
          </Flex>
        </Card>
      )}
    </QueryState>
  );
}
