/** Stands in for src/services/fileSharing.js in the browser preview, as a download. */
export function createBrowserFileSharing() {
  return {
    async shareCsv({ fileName, content }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
