import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { closeScreen } from '@/components/ui/navigation';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import { useStoreState } from '@/hooks/use-app';

import { PremiumBenefits } from './premium-benefits';
import { PremiumHero } from './premium-hero';
import { PurchaseControls } from './purchase-controls';

export function PremiumSheet(): ReactElement {
  const isPremium = useStoreState('entitlementStore', (state) => state.premium);
  return (
    <Sheet
      title="Premium"
      footer={isPremium ? <Button label="Continue" onPress={closeScreen} /> : <PurchaseControls />}
    >
      <SheetScrollView>
        {isPremium ? (
          <PremiumHero title="Premium is yours" message="On every device where you sign in." />
        ) : (
          <PremiumHero title="More room for music" message="One purchase. No subscription." />
        )}
        <PremiumBenefits />
      </SheetScrollView>
    </Sheet>
  );
}
