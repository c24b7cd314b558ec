export interface Station {
  stationId: string;
  name: string;
  streamUrl: string;
  /** Comma-separated. */
  tags: string;
  countryCode: string;
  codec: string;
  /** In kbit/s; 0 if unknown. */
  bitrate: number;
  favicon: string;
  favourite: boolean;
  lastPlayedAt: number | null;
}
