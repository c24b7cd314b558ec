import type { ReactElement } from 'react';

import { InlineError } from '@/components/ui/inline-error';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';

import { PremiumBenefits } from './premium-benefits';
import { PremiumHero } from './premium-hero';

export function PremiumSheet(): ReactElement {
  return (
    <Sheet
      title="Premium"
      footer={<InlineError message="Purchases aren’t available in this version of Duskdial." />}
    >
      <SheetScrollView>
        <PremiumHero title="More room for music" message="One purchase. No subscription." />
        <PremiumBenefits />
      </SheetScrollView>
    </Sheet>
  );
}
