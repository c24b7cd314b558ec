export interface SampleAlbum {
  folder: string;
  title: string;
  artist: string;
  genre: string;
  year: number;
  format: 'mp3' | 'flac' | 'opus' | 'ogg' | 'm4a' | 'wav';
  beatsPerMinute: number;
  trackTitles: string[];
}

export const SAMPLE_ALBUMS: SampleAlbum[] = [
  {
    folder: 'Ambient',
    title: 'Low Tide Almanac',
    artist: 'Saltmarsh',
    genre: 'Ambient',
    year: 2026,
    format: 'mp3',
    beatsPerMinute: 66,
    trackTitles: [
      'First Ferry',
      'Salt on the Windows',
      'Paper Lighthouse',
      'Slack Water',
      'The Long Causeway',
      'Gulls at Rest',
      'Harbour Lights',
      'Last Crossing',
    ],
  },
  {
    folder: 'Ambient',
    title: 'Umbra Hours',
    artist: 'Night Observatory',
    genre: 'Ambient',
    year: 2024,
    format: 'flac',
    beatsPerMinute: 96,
    trackTitles: ['Penumbra', 'Totality'],
  },
  {
    folder: 'CD rips',
    title: 'Quarter Turns',
    artist: 'The Corner Quartet',
    genre: 'Jazz',
    year: 2021,
    format: 'm4a',
    beatsPerMinute: 92,
    trackTitles: ['Right Angle', 'Second Wind', 'Third Corner', 'Full Circle'],
  },
  {
    folder: 'CD rips',
    title: 'Soft Aperture',
    artist: 'Blue Exposure',
    genre: 'Electronic',
    year: 2025,
    format: 'opus',
    beatsPerMinute: 80,
    trackTitles: ['Open Shutter', 'Half Asleep in Blue', 'Bokeh', 'Afterimage'],
  },
  {
    folder: 'CD rips',
    title: 'Casa Lenta',
    artist: 'Trío del Patio',
    genre: 'Folk',
    year: 2019,
    format: 'ogg',
    beatsPerMinute: 84,
    trackTitles: ['Siesta Street', 'Café con Hielo', 'Tejas Rojas'],
  },
  {
    folder: 'CD rips',
    title: 'Fluted Glass',
    artist: 'Velour Atlas',
    genre: 'Electronic',
    year: 2023,
    format: 'opus',
    beatsPerMinute: 104,
    trackTitles: ['Neon Through Rain', 'Night Bus', 'Phase Garden'],
  },
  {
    folder: 'Field recordings',
    title: 'Field Notes North',
    artist: 'Moss & Granite',
    genre: 'Folk',
    year: 2022,
    format: 'opus',
    beatsPerMinute: 70,
    trackTitles: ['Above the Treeline', 'Cairn', 'Meltwater'],
  },
  {
    folder: 'Jazz',
    title: 'Lido Steps',
    artist: 'Lido Parlour',
    genre: 'Jazz',
    year: 2020,
    format: 'mp3',
    beatsPerMinute: 98,
    trackTitles: ['Terrace at Noon', 'Deep End', 'Parasol'],
  },
  {
    folder: 'Bedroom demos',
    title: 'Pressed Leaves',
    artist: 'Saltmarsh',
    genre: 'Piano',
    year: 2018,
    format: 'wav',
    beatsPerMinute: 112,
    trackTitles: ['Fern Study'],
  },
];
