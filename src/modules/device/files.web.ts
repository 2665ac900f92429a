import { checkFileSize } from '@/models/problem';
import type { Files } from '@/models/services';

const DOWNLOAD_TIME_MS = 60_000;

export const files: Files = {
  async pickText(limitMb) {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    await new Promise((resolve) => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    if (!file) return null;
    checkFileSize(file.size, limitMb);
    return file.text();
  },
  async shareJson(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_TIME_MS);
    return 'saved';
  },
  async clearCache() {
    document.getElementById('printed')?.remove();
  },
};
