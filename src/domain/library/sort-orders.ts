import type { CollectionKind, SegmentKind } from './collection';

export const COLLECTION_ORDERS = ['name', 'artist', 'year', 'recentlyAdded', 'trackCount'] as const;
export const TRACK_ORDERS = [
  'title',
  'artist',
  'album',
  'folder',
  'year',
  'recentlyAdded',
] as const;

export type CollectionOrder = (typeof COLLECTION_ORDERS)[number];
export type TrackOrder = (typeof TRACK_ORDERS)[number];

/** The orders that each Library segment offers for its rows. */
export const COLLECTION_ORDER_OPTIONS: Record<SegmentKind, CollectionOrder[]> = {
  folder: ['name', 'recentlyAdded', 'trackCount'],
  artist: ['name', 'recentlyAdded', 'trackCount'],
  album: ['name', 'artist', 'year', 'recentlyAdded'],
  genre: ['name', 'recentlyAdded', 'trackCount'],
};

export const DEFAULT_COLLECTION_ORDERS: Record<SegmentKind, CollectionOrder> = {
  folder: 'name',
  artist: 'name',
  album: 'name',
  genre: 'name',
};

/** The orders that each kind of collection offers for its tracks. */
export const TRACK_ORDER_OPTIONS: Record<CollectionKind, TrackOrder[]> = {
  all: ['title', 'artist', 'album', 'year', 'recentlyAdded'],
  folder: ['folder', 'title', 'artist', 'recentlyAdded'],
  artist: ['album', 'title', 'year', 'recentlyAdded'],
  album: ['album'],
  genre: ['artist', 'album', 'title', 'year', 'recentlyAdded'],
};

export const DEFAULT_TRACK_ORDERS: Record<CollectionKind, TrackOrder> = {
  all: 'title',
  folder: 'folder',
  artist: 'album',
  album: 'album',
  genre: 'artist',
};
