const STALL_TIMEOUT_MS = 15_000;

/** Rejects when no byte arrives for `STALL_TIMEOUT_MS`; a slow download goes on. */
export async function downloadFile(url: string): Promise<ArrayBuffer> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  }

  try {
    restartTimer();
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok || !response.body) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    const reader = response.body.getReader();
    const chunks: BlobPart[] = [];
    for (
      let part = await reader.read();
      !part.done;
      part = await reader.read()
    ) {
      chunks.push(part.value);
      restartTimer();
    }
    return await new Blob(chunks).arrayBuffer();
  } finally {
    clearTimeout(timer);
  }
}
