import { formatInteger, joinDetails } from '@/domain/text/format';

import type { OmittedEntry } from './match-entries';
import { decodeLocation } from './path-index';

/** A line may be megabytes long. Its end tells the most. */
const MAX_SHOWN_LENGTH = 300;
const SHOWN_DIRECTORY_COUNT = 2;

function getReason(entry: OmittedEntry): string {
  switch (entry.outcome) {
    case 'unmatched':
      return 'Not in your library';
    case 'ambiguous':
      return `${formatInteger(entry.candidateCount)} songs match`;
    case 'stream':
      return 'A stream: add it under Radio';
  }
}

/** Returns the file name, and under it the reason and the directories that hold the file. */
export function describeOmittedEntry(entry: OmittedEntry): { title: string; subtitle: string } {
  const location = decodeLocation(entry.location).slice(-MAX_SHOWN_LENGTH);
  const segments = entry.outcome === 'stream' ? [] : location.split(/[\\/]+/).filter(Boolean);
  const title = segments.pop() ?? location;
  const directory = segments.slice(-SHOWN_DIRECTORY_COUNT).join('/');
  return { title, subtitle: joinDetails(getReason(entry), directory) };
}
