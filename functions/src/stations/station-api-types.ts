import type { StationFilterName, StationSearch } from '@/domain/radio/station-search';
import type { Station } from '@/domain/station';

/** GET searchStations */
export interface SearchStationsRequest extends StationSearch {
  offset: number;
  limit: number;
}

export interface SearchStationsResponse {
  stations: Station[];
  totalCount: number;
}

/** GET searchStations/choices: the values of one filter among the stations that the rest selects. */
export interface FilterChoicesRequest extends StationSearch {
  filter: StationFilterName;
  /** Text that the name of each choice must contain. */
  choiceQuery: string;
}

export interface FilterChoice {
  value: string;
  stationCount: number;
}

export interface FilterChoicesResponse {
  /** Those with the most stations first. */
  choices: FilterChoice[];
}
