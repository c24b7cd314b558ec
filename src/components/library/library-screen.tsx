import { type ReactElement, useState } from 'react';

import { CloudSegment } from '@/components/cloud/cloud-segment';
import { ImportButton } from '@/components/import/import-button';
import { ChipGroup, type ChoiceOption } from '@/components/ui/chip-group';
import { TabScreen } from '@/components/ui/tab-screen';

import { LocalSegment, type LocalSegmentKind } from './local-segment';

type Segment = LocalSegmentKind | 'cloud';

const SEGMENTS: ChoiceOption<Segment>[] = [
  { value: 'folder', label: 'Folders' },
  { value: 'artist', label: 'Artists' },
  { value: 'album', label: 'Albums' },
  { value: 'genre', label: 'Genres' },
  { value: 'cloud', label: 'Cloud' },
];

export function LibraryScreen(): ReactElement {
  const [segment, setSegment] = useState<Segment>('folder');
  return (
    <TabScreen title="Library" actions={<ImportButton />}>
      <ChipGroup options={SEGMENTS} selectedValue={segment} onSelect={setSegment} />
      {segment === 'cloud' ? (
        <CloudSegment />
      ) : (
        <LocalSegment kind={segment} onConnectCloud={() => setSegment('cloud')} />
      )}
    </TabScreen>
  );
}
