import { useState } from 'react';

import { ListCard } from '@/components/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { ListRow } from '@/components/ListRow';
import { ScreenBody } from '@/components/ScreenBody';
import type { Statement } from '@/domain/statement/statement';
import { summarizeStatement } from '@/domain/statement/statement-summary';
import type { Venue } from '@/domain/venue';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { ApplyFiguresSheet } from './ApplyFiguresSheet';
import { BenchmarkSheet } from './BenchmarkSheet';
import { EffectiveRateCard } from './EffectiveRateCard';
import { FeeBreakdownSection } from './FeeBreakdownSection';
import { MixCheckSection } from './MixCheckSection';
import { RateTrendSection } from './RateTrendSection';
import { StatementPickerSheet } from './StatementPickerSheet';
import { StatementStatistics } from './StatementStatistics';

interface StatementReportProps {
  venue: Venue;
  /** Latest first. */
  statements: readonly Statement[];
  statement: Statement;
}

export function StatementReport({ venue, statements, statement }: StatementReportProps) {
  const { id: venueId, currency } = venue;
  const navigation = useRootNavigation();
  const [openSheet, setOpenSheet] = useState<'picker' | 'benchmark' | 'figures' | null>(null);
  const summary = summarizeStatement(statement);
  const closeSheet = () => setOpenSheet(null);

  function openEntry(statementId?: string) {
    closeSheet();
    navigation.navigate('StatementEntry', { venueId, statementId });
  }

  const handleEdit = () => openEntry(statement.id);

  return (
    <ScreenBody>
      <EffectiveRateCard
        period={statement}
        summary={summary}
        currency={currency}
        onChooseStatement={() => setOpenSheet('picker')}
        onAddBenchmark={() => setOpenSheet('benchmark')}
      />
      <StatementStatistics summary={summary} currency={currency} />
      <FeeBreakdownSection venue={venue} statement={statement} onEdit={handleEdit} />
      <MixCheckSection
        venue={venue}
        statement={statement}
        onUseFigures={() => setOpenSheet('figures')}
      />
      {statements.length > 1 ? (
        <RateTrendSection statements={statements} selectedStatement={statement} />
      ) : null}
      <ListCard>
        {summary.gap?.comparison === 'ABOVE' ? (
          <ListRow
            icon="description"
            title="Ask for a better rate"
            subtitle="Write a brief for your provider"
            onPress={() => navigation.navigate('BriefBuilder', { venueId })}
          />
        ) : null}
        <ListRow
          icon="edit"
          title="Edit statement"
          subtitle="Change its figures or delete it"
          onPress={handleEdit}
        />
        <ListRow
          icon="add"
          title="Add statement"
          subtitle="Follow your rate over time"
          onPress={() => openEntry()}
        />
      </ListCard>
      <Disclaimer />
      {openSheet === 'picker' ? (
        <StatementPickerSheet
          statements={statements}
          selectedStatement={statement}
          currency={currency}
          onAdd={() => openEntry()}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'benchmark' ? (
        <BenchmarkSheet statement={statement} onClose={closeSheet} />
      ) : null}
      {openSheet === 'figures' ? (
        <ApplyFiguresSheet
          venue={venue}
          statement={statement}
          onEdit={handleEdit}
          onClose={closeSheet}
        />
      ) : null}
    </ScreenBody>
  );
}
