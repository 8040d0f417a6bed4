import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const CSV_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

export function createFileSharing() {
  return {
    /** Writes `content` as UTF-8 to the cache directory and opens the phone's share sheet on it. */
    async shareCsv({ fileName, content, dialogTitle }) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { ...CSV_TYPE, dialogTitle });
    },
  };
}
