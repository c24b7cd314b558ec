// `npm run stations:download`: the only code in the project that contacts Radio Browser.
import { downloadRows } from '@functions/stations/catalogue/download-rows';
import { DEFAULT_DUMP_PATH } from '@functions/stations/catalogue/load-catalogue';
import { writeStationDump } from '@functions/stations/catalogue/station-dump';

async function downloadStations(): Promise<void> {
  const rows = await downloadRows({
    serverUrl: process.env.RADIO_BROWSER_URL || 'https://all.api.radio-browser.info',
    pageSize: 10_000,
    retryDelayMs: 2000,
    onProgress: (rowCount) => console.log(`Downloaded ${rowCount} stations`),
  });
  writeStationDump(DEFAULT_DUMP_PATH, rows);
  console.log(`Saved ${DEFAULT_DUMP_PATH}`);
}

downloadStations().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
