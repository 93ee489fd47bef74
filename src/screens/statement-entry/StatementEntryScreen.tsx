import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { QueryScreen } from '@/components/QueryView';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import type { Transaction } from '@/database/database';
import { insertStatement, listStatements, updateStatement } from '@/database/statement.repository';
import { getVenue } from '@/database/venue.repository';
import type { Benchmark, Statement, StatementDraft } from '@/domain/statement/statement';
import type { Venue } from '@/domain/venue';
import { StatementForm } from '@/forms/statement/statement.form';
import { toStatementDraft, toStatementFormValues } from '@/forms/statement/statement.mapping';
import { statementSchema } from '@/forms/statement/statement.schema';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { RouteProps } from '@/navigation/routes';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { selectStatement } from '@/stores/statement-selection.store';
import { DeleteStatementButton } from './DeleteStatementButton';
import { LiveRateFooter } from './LiveRateFooter';

interface EditorData {
  venue: Venue;
  /** Undefined for a new statement. */
  statement: Statement | undefined;
  latestBenchmark: Benchmark | null;
}

async function loadEditorData(
  transaction: Transaction,
  { venueId, statementId }: RouteProps<'StatementEntry'>['route']['params'],
): Promise<EditorData> {
  const statements = await listStatements(transaction, venueId);
  const statement = statements.find(({ id }) => id === statementId);
  if (statementId && !statement) {
    throw new Error(`venueId ${venueId} has no statement with statementId ${statementId}`);
  }
  const venue = await getVenue(transaction, venueId);
  return { venue, statement, latestBenchmark: statements[0]?.benchmark ?? null };
}

function StatementEditor(props: EditorData & { title: string }) {
  const { title, venue, statement, latestBenchmark } = props;
  const navigation = useRootNavigation();
  const form = useForm({
    resolver: yupResolver(statementSchema),
    defaultValues: toStatementFormValues(statement ?? { benchmark: latestBenchmark }),
  });
  const { discardDialog, leaveWithoutAsking } = useUnsavedChangesGuard(form.formState.isDirty);

  function closeEditor(selectedStatementId: string | null) {
    selectStatement(selectedStatementId);
    leaveWithoutAsking(navigation.goBack);
  }

  const saveStatement = useDatabaseWrite(
    async (transaction, draft: StatementDraft) => {
      if (!statement) return insertStatement(transaction, venue.id, draft);
      await updateStatement(transaction, statement.id, draft);
      return statement.id;
    },
    {
      errorMessage: 'The statement could not be saved. What you typed is still here.',
      onSuccess: closeEditor,
    },
  );

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={venue.name} />
      <ScreenBody>
        <StatementForm form={form} venue={venue} />
        {statement ? (
          <DeleteStatementButton statement={statement} onDeleted={() => closeEditor(null)} />
        ) : null}
      </ScreenBody>
      <LiveRateFooter control={form.control} currency={venue.currency}>
        <Button
          label="Save"
          accessibilityLabel="Save statement"
          isBusy={saveStatement.isRunning}
          onPress={form.handleSubmit((values) => saveStatement.run(toStatementDraft(values)))}
        />
      </LiveRateFooter>
      {discardDialog}
    </Screen>
  );
}

export function StatementEntryScreen({ route: { params } }: RouteProps<'StatementEntry'>) {
  const title = params.statementId ? 'Edit statement' : 'New statement';
  const query = useDatabaseQuery(['statementEditor', params], (transaction) =>
    loadEditorData(transaction, params),
  );
  return (
    <QueryScreen title={title} query={query}>
      {(data) => <StatementEditor title={title} {...data} />}
    </QueryScreen>
  );
}
