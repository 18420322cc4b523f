import { DownloadOutlined } from '@ant-design/icons';
import { useMutation } from '@tanstack/react-query';
import { App, Button, type ButtonProps } from 'antd';
import type { ReactNode } from 'react';

import { getData } from '../api/client';
import { saveFile } from '../api/files';
import { getErrorMessage } from '../i18n/messages';

interface DownloadButtonProps extends ButtonProps {
  fileName: string;
  /** `() => client.GET(path, {parseAs: 'blob'})` */
  fetchFile(): Promise<{ data?: Blob }>;
}

export function DownloadButton({
  fileName,
  fetchFile,
  ...props
}: DownloadButtonProps): ReactNode {
  const { message } = App.useApp();
  const download = useMutation({
    mutationFn: async () => saveFile(await getData(fetchFile()), fileName),
    onError: error => void message.error(getErrorMessage(error)),
  });
  return (
    <Button
      icon={<DownloadOutlined aria-hidden />}
      loading={download.isPending}
      onClick={() => download.mutate()}
      {...props}
    />
  );
}
