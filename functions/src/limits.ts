import type { ApiLimits } from './api-types';

export const LIMITS: ApiLimits = {
  maxFileByteCount: 500_000_000,
  maxArtworkByteCount: 5_000_000,
  quotaByteCount: 20_000_000_000,
  maxFileCount: 50_000,
  maxTextLength: 1000,
  maxSegmentCount: 99,
  maxSegmentTextLength: 200,
  maxPageSize: 1000,
};
