import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { QueryScreen } from '@/components/QueryView';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenFooter } from '@/components/ScreenFooter';
import { Text } from '@/components/Text';
import { isCapTableEdited, listCapRates } from '@/database/cap.repository';
import type { CapRate } from '@/domain/routing/cap';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { CapList } from './CapList';
import { CapSheet } from './CapSheet';
import { RestoreCapsButton } from './RestoreCapsButton';

const TITLE = 'Interchange caps';

export function CapTableScreen() {
  const [sheet, setSheet] = useState<{ cap: CapRate | null } | null>(null);
  const query = useDatabaseQuery(['capTable'], async (transaction) => ({
    capRates: await listCapRates(transaction),
    isEdited: await isCapTableEdited(transaction),
  }));

  return (
    <QueryScreen title={TITLE} query={query}>
      {({ capRates, isEdited }) => (
        <Screen>
          <ScreenHeader title={TITLE} subtitle="Shared by all your venues" />
          <ScreenBody>
            {capRates.length === 0 ? (
              <EmptyState
                icon="percent"
                title="No caps"
                message="Without a cap, there is no cap saving to estimate."
              >
                <RestoreCapsButton />
              </EmptyState>
            ) : (
              <>
                <Text color="$textMuted">
                  A cap limits interchange: the part of a card fee that goes to your customer’s
                  bank.
                </Text>
                <CapList capRates={capRates} onEdit={(cap) => setSheet({ cap })} />
                <Notice title="Check these at rba.gov.au.">
                  The default caps are Australian, exclude GST and come from reports of the Reserve
                  Bank’s March 2026 decision.
                </Notice>
                {isEdited ? <RestoreCapsButton /> : null}
              </>
            )}
          </ScreenBody>
          <ScreenFooter>
            <Button label="Add cap" icon="add" onPress={() => setSheet({ cap: null })} />
          </ScreenFooter>
          {sheet ? (
            <CapSheet cap={sheet.cap} capRates={capRates} onClose={() => setSheet(null)} />
          ) : null}
        </Screen>
      )}
    </QueryScreen>
  );
}
