import * as z from 'zod';

import { ARTWORK_EXTENSIONS } from '@/domain/artwork';
import { replayGainSchema } from '@/domain/playback/replay-gain';
import { AUDIO_FORMATS } from '@/domain/track';

// A hash becomes part of a file's path.
const fileContentSchema = z.object({ byteCount: z.int(), contentHash: z.hash('md5') });

export const artworkSchema = fileContentSchema.extend({
  extension: z.enum(ARTWORK_EXTENSIONS),
});

const tagsSchema = z.object({
  title: z.string(),
  artist: z.string(),
  album: z.string(),
  albumArtist: z.string(),
  isCompilation: z.boolean(),
  genre: z.string(),
  year: z.number().nullable(),
  trackNumber: z.number().nullable(),
  discNumber: z.number().nullable(),
});

const segmentSchema = z.object({
  startSample: z.int(),
  sampleCount: z.int(),
  tags: tagsSchema,
  replayGain: replayGainSchema,
});

const fileSchema = fileContentSchema.extend({
  key: z.string(),
  uploadedAt: z.number(),
  fileName: z.string(),
  tags: tagsSchema,
  properties: z.object({
    format: z.enum(AUDIO_FORMATS),
    durationMs: z.number(),
    sampleRate: z.number().nullable(),
    sampleCount: z.number().nullable(),
    bitDepth: z.number().nullable(),
    bitrateKbps: z.number().nullable(),
  }),
  replayGain: replayGainSchema,
  segments: z.array(segmentSchema),
  artwork: artworkSchema.nullable(),
});

const usageSchema = z.object({
  fileCount: z.number(),
  usedByteCount: z.number(),
  reservedByteCount: z.number(),
  quotaByteCount: z.number(),
});

const uploadTargetSchema = z.object({ url: z.string(), headers: z.record(z.string(), z.string()) });

export const createUploadSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('stored'), file: fileSchema }),
  z.object({
    status: z.literal('reserved'),
    key: z.string(),
    audioTarget: uploadTargetSchema,
    artworkTarget: uploadTargetSchema.nullable(),
    expiresAt: z.number(),
  }),
]);

export const completeUploadSchema = z.object({ file: fileSchema, usage: usageSchema });

export const listCloudSchema = z.object({
  files: z.array(fileSchema),
  nextCursor: z.string().nullable(),
  usage: usageSchema,
});

export const downloadUrlSchema = z.object({
  url: z.string(),
  artworkUrl: z.string().nullable(),
  expiresAt: z.number(),
});

export const deleteFileSchema = z.object({ usage: usageSchema });
