import type { ApeDecoder } from '@/services/ape/ape-decoder';
import { DEV_SERVER_URL } from '@dev/dev-host';

/** Has the dev server run the C++ core. A blob cannot grow, so the WAV arrives complete. */
export const browserApeDecoder: ApeDecoder = {
  async decodeFile({ inputUri, startSec, signal, onProgress }) {
    const body = await (await fetch(inputUri)).blob();
    const url = `${DEV_SERVER_URL}/ape/decode?startSec=${startSec}`;
    const response = await fetch(url, { method: 'POST', body, signal });
    if (!response.ok) throw new Error(await response.text());
    const uri = URL.createObjectURL(await response.blob());
    signal.addEventListener('abort', () => URL.revokeObjectURL(uri));
    onProgress({ endSec: startSec, uri });
  },
};
