import * as z from 'zod';

import { ARTWORK_EXTENSIONS } from '@/domain/artwork';
import { replayGainSchema } from '@/domain/playback/replay-gain';
import { AUDIO_FORMATS, type TrackTags } from '@/domain/track';
import { LIMITS } from '@functions/limits';

const nullableNumberSchema = z.number().nonnegative().nullable();
const byteCountSchema = z.int().positive();
const contentHashSchema = z
  .string()
  .regex(/^[0-9a-f]{32}$/, 'expected an MD5 in lowercase hexadecimal');

function createTagsSchema(maxTextLength: number): z.ZodType<TrackTags> {
  const textSchema = z.string().max(maxTextLength);
  return z.object({
    title: textSchema,
    artist: textSchema,
    album: textSchema,
    albumArtist: textSchema,
    isCompilation: z.boolean(),
    genre: textSchema,
    year: nullableNumberSchema,
    trackNumber: nullableNumberSchema,
    discNumber: nullableNumberSchema,
  });
}

const segmentSchema = z.object({
  startSample: z.int().nonnegative(),
  sampleCount: z.int().positive(),
  tags: createTagsSchema(LIMITS.maxSegmentTextLength),
  replayGain: replayGainSchema,
});

export const fileMetadataSchema = z.object({
  fileName: z.string().min(1).max(LIMITS.maxTextLength),
  // A file over the size limit is refused with 403 `quota`, after the premium check.
  byteCount: byteCountSchema,
  contentHash: contentHashSchema,
  tags: createTagsSchema(LIMITS.maxTextLength),
  properties: z.object({
    format: z.enum(AUDIO_FORMATS),
    durationMs: z.number().nonnegative(),
    sampleRate: nullableNumberSchema,
    sampleCount: nullableNumberSchema,
    bitDepth: nullableNumberSchema,
    bitrateKbps: nullableNumberSchema,
  }),
  replayGain: replayGainSchema,
  segments: z.array(segmentSchema).max(LIMITS.maxSegmentCount),
  artwork: z
    .object({
      byteCount: byteCountSchema.max(LIMITS.maxArtworkByteCount),
      contentHash: contentHashSchema,
      extension: z.enum(ARTWORK_EXTENSIONS),
    })
    .nullable(),
});

export const fileKeySchema = z.object({
  key: z.string().regex(/^[A-Za-z0-9]{1,64}$/, 'expected a key from createUpload or listCloud'),
});

export const deleteCloudFileSchema = fileKeySchema.extend({
  onlyIfIncomplete: z.boolean().optional(),
});

export const listCloudSchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}_[A-Za-z0-9]{1,64}$/, 'expected a nextCursor from listCloud')
    .optional(),
  pageSize: z.int().min(1).max(LIMITS.maxPageSize).optional(),
});
