import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

/** The file holds the HTML in place of a PDF. */
export const printToFileAsync = jest.fn(async ({ html }) => {
  const file = new File(Paths.cache, `Print/${randomUUID()}.pdf`);
  file.create({ intermediates: true });
  file.write(html);
  return { uri: file.uri };
});
