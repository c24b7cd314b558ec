import clamp from 'lodash/clamp';

import type { Segment } from '@/domain/playback/segment';
import type { AudioGraph } from '@/services/audio/audio-graph';
import type { AudioSource, SourceEvent, SourceRequest } from '@/services/audio/audio-source';

import { createSegmentGate } from './segment-gate';

/** `ended` closes the source's chain, so it waits until the last frames have left the delay node. */
const END_MARGIN_SEC = 0.02;

/** Presents `segment` of the source that `openImage` returns as if it were a file of its own. */
export async function openSegmentSource(
  graph: AudioGraph,
  { startSec, durationSec }: Segment,
  request: SourceRequest,
  openImage: (request: SourceRequest) => Promise<AudioSource>,
): Promise<AudioSource> {
  const gate = createSegmentGate(graph, durationSec);

  function handleEvent(event: SourceEvent): void {
    if (event.type === 'buffering') gate.cancelClose();
    if (event.type !== 'position') return request.onEvent(event);

    const positionSec = event.positionSec - startSec;
    if (positionSec >= durationSec + END_MARGIN_SEC) return request.onEvent({ type: 'ended' });
    gate.scheduleClose(source);
    request.onEvent({ ...event, positionSec: clamp(positionSec, 0, durationSec) });
  }

  const image = await openImage({
    destination: gate.node,
    startPositionSec: startSec + request.startPositionSec,
    signal: request.signal,
    onEvent: handleEvent,
  });
  gate.resetPosition(request.startPositionSec);
  gate.node.connect(request.destination);

  const source: AudioSource = {
    start: (contextTime) => image.start(contextTime),
    pause() {
      image.pause();
      gate.cancelClose();
    },
    seek(positionSec) {
      image.seek(startSec + positionSec);
      gate.resetPosition(positionSec);
    },
    getPositionSec: () => image.getPositionSec() - startSec,
    close() {
      image.close();
      gate.node.disconnect();
    },
  };
  return source;
}
