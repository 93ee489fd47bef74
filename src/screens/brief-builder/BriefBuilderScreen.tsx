import { useQuery } from '@tanstack/react-query';

import { QueryScreen } from '@/components/QueryView';
import { findBrief, saveBrief } from '@/database/brief.repository';
import { listCapRates } from '@/database/cap.repository';
import { listStatements } from '@/database/statement.repository';
import { getVenue } from '@/database/venue.repository';
import { calculatePosition, type NegotiatingPosition } from '@/domain/brief/position';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices, useToday } from '@/hooks/useServices';
import type { RouteProps } from '@/navigation/routes';
import { createBriefStore } from '@/stores/brief.store';
import { BRIEF_TITLE, BriefBuilder } from './BriefBuilder';

/**
 * The query is static, so that no reload replaces typed text. It holds the store, so that two
 * routes of one venue's brief in the stack edit the same text.
 */
function useBriefStoreQuery(venueId: string) {
  const { database } = useServices();
  return useQuery({
    queryKey: ['briefStore', venueId],
    staleTime: 'static',
    queryFn: async () =>
      createBriefStore(
        await database.runTransaction((transaction) => findBrief(transaction, venueId)),
        (brief) => database.runTransaction((transaction) => saveBrief(transaction, venueId, brief)),
      ),
  });
}

function BriefLoader({ position }: { position: NegotiatingPosition }) {
  return (
    <QueryScreen title={BRIEF_TITLE} query={useBriefStoreQuery(position.venue.id)}>
      {(store) => <BriefBuilder position={position} store={store} />}
    </QueryScreen>
  );
}

export function BriefBuilderScreen({ route }: RouteProps<'BriefBuilder'>) {
  const { venueId } = route.params;
  const today = useToday();
  const inputsQuery = useDatabaseQuery(['briefInputs', venueId], async (transaction) => ({
    venue: await getVenue(transaction, venueId),
    statements: await listStatements(transaction, venueId),
    capRates: await listCapRates(transaction),
  }));
  return (
    <QueryScreen title={BRIEF_TITLE} query={inputsQuery}>
      {({ venue, statements: [latestStatement], capRates }) => (
        <BriefLoader position={calculatePosition(venue, latestStatement, capRates, today)} />
      )}
    </QueryScreen>
  );
}
