// music-metadata takes the last granule position for the length. That is wrong for chained streams,
// which each count from 0, and for a recording that starts in the middle of a live stream.
import type { RandomAccessFile } from '@/services/files/file-storage';

import { readView } from './file-views';
import { type OggPage, readOggPages } from './ogg-pages';

const OPUS_PRE_SKIP_POSITION = 38;
/** 255 Opus packets of 120 ms. Vorbis packets are shorter. */
const MAX_PAGE_SAMPLE_COUNT = 255 * 5760;

export interface OggLength {
  sampleCount: number;
  isExact: boolean;
}

/** Sums the differences between the granule positions of consecutive pages. */
class SampleCounter {
  private previousPage: OggPage | null = null;
  private streamCount = 0;
  private granulePosition = 0;
  private isAfterGap = false;
  private audioPageCount = 0;
  private measuredPageCount = 0;
  private measuredSampleCount = 0;

  addPage(page: OggPage): void {
    const { previousPage } = this;
    // Multiplexed streams, such as a picture, start together. Only the first is counted.
    if (page.isStreamStart && !previousPage?.isStreamStart) {
      this.streamCount++;
      this.granulePosition = 0;
    } else if (page.serialNumber === previousPage?.serialNumber) {
      this.isAfterGap ||= page.sequenceNumber !== previousPage.sequenceNumber + 1;
      if (page.granulePosition > 0) this.addAudio(page.granulePosition);
    } else {
      return;
    }
    this.previousPage = page;
  }

  /** A page that could not be measured counts as an average one. */
  getLength(): OggLength {
    const { audioPageCount, measuredPageCount, measuredSampleCount, streamCount } = this;
    return {
      sampleCount: Math.round(
        (measuredSampleCount * audioPageCount) / Math.max(1, measuredPageCount),
      ),
      isExact: streamCount === 1 && measuredPageCount === audioPageCount,
    };
  }

  private addAudio(granulePosition: number): void {
    const sampleCount = granulePosition - this.granulePosition;
    if (!this.isAfterGap && sampleCount >= 0 && sampleCount <= MAX_PAGE_SAMPLE_COUNT) {
      this.measuredPageCount++;
      this.measuredSampleCount += sampleCount;
    }
    this.audioPageCount++;
    this.granulePosition = granulePosition;
    this.isAfterGap = false;
  }
}

export async function readOggLength(
  file: RandomAccessFile,
  codec: 'ogg' | 'opus',
): Promise<OggLength> {
  const preSkip =
    codec === 'opus' ? (await readView(file, OPUS_PRE_SKIP_POSITION, 2)).getUint16(0, true) : 0;
  const counter = new SampleCounter();
  await readOggPages(file, (page) => counter.addPage(page));
  const { sampleCount, isExact } = counter.getLength();
  return { sampleCount: Math.max(0, sampleCount - preSkip), isExact };
}
