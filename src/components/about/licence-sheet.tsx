import type { ReactElement } from 'react';
import * as z from 'zod';

import { AppText } from '@/components/ui/app-text';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import { useRouteParams } from '@/hooks/use-route-params';
import LICENCES from '@assets/licences.json';

const paramsSchema = z.object({ name: z.string() });

export function LicenceSheet(): ReactElement {
  const { name } = useRouteParams(paramsSchema);
  return (
    <Sheet title={name}>
      <SheetScrollView>
        <AppText selectable color="secondaryText">
          {LICENCES.find((licence) => licence.name === name)?.text}
        </AppText>
      </SheetScrollView>
    </Sheet>
  );
}
