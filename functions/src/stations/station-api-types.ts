import type { Station } from '@/domain/station';

export type StationFilterName = 'country' | 'tag' | 'codec';

/** An empty string restricts nothing. */
export type StationSearch = Record<'query' | StationFilterName, string>;

/** The app declares its copy of a limit with this type, so that the two cannot differ. */
export interface StationApiLimits {
  maxQueryLength: 100;
}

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
