import { useState } from 'react';

import type { Venue } from '@/domain/venue';
import { PaymentMixEditor } from './PaymentMixEditor';
import { PaymentMixEmptyState } from './PaymentMixEmptyState';

export function PaymentsTab({ venue }: { venue: Venue }) {
  const [hasOpenedEditor, setHasOpenedEditor] = useState(false);
  if (venue.paymentMix || hasOpenedEditor) return <PaymentMixEditor venue={venue} />;
  return <PaymentMixEmptyState venue={venue} onOpenEditor={() => setHasOpenedEditor(true)} />;
}
