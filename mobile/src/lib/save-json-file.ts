import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { isBrowser } from './browser';

const JSON_MIME_TYPE = 'application/json';

function downloadFile(fileName: string, content: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: JSON_MIME_TYPE }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function shareFile(fileName: string, content: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE, UTI: 'public.json' });
}

/** Opens the share sheet on a phone, which offers Files and Drive; downloads in a browser. */
export async function saveJsonFile(fileName: string, value: unknown): Promise<void> {
  const content = JSON.stringify(value, null, 2);
  if (isBrowser) downloadFile(fileName, content);
  else await shareFile(fileName, content);
}
