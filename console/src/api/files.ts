import { getAuthorizationHeaders } from '../session/token';
import { handleErrorResponse } from './client';
import { NetworkError } from './errors';

export function getPublicMediaUrl(key: string): string {
  return `/media/${key}?redirect=true`;
}

/** Posts `file` as the request body. Unlike `fetch`, XMLHttpRequest reports upload progress. */
export function uploadFile<Result>(
  url: string,
  file: Blob,
  onProgress?: (percent: number) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(getAuthorizationHeaders()).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress?.(Math.floor((100 * loaded) / total));
    request.onerror = event => reject(new NetworkError(event));
    request.onload = () =>
      request.status < 300
        ? resolve(JSON.parse(request.responseText) as Result)
        : reject(handleErrorResponse(request.status, request.responseText));
    request.send(file);
  });
}

export function saveFile(content: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
