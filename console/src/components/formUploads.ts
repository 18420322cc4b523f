import type { FormInstance } from 'antd';

const pendingUploadCounts = new WeakMap<FormInstance, number>();

function addToUploadCount(form: FormInstance, change: number): void {
  pendingUploadCounts.set(form, (pendingUploadCounts.get(form) ?? 0) + change);
}

/** Counts `upload` as pending in `form` until it settles. */
export function trackUpload<Result>(
  form: FormInstance,
  upload: Promise<Result>,
): Promise<Result> {
  addToUploadCount(form, 1);
  return upload.finally(() => addToUploadCount(form, -1));
}

export function hasPendingUpload(form: FormInstance): boolean {
  return Boolean(pendingUploadCounts.get(form));
}
