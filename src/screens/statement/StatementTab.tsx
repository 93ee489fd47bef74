import { useEffect } from 'react';

import { QueryView } from '@/components/QueryView';
import { listStatements } from '@/database/statement.repository';
import type { Venue } from '@/domain/venue';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { selectStatement, useStatementSelectionStore } from '@/stores/statement-selection.store';
import { NoStatements } from './NoStatements';
import { StatementReport } from './StatementReport';

export function StatementTab({ venue }: { venue: Venue }) {
  const { statementId, revision } = useStatementSelectionStore();
  const query = useDatabaseQuery(['statements', venue.id], (transaction) =>
    listStatements(transaction, venue.id),
  );
  useEffect(() => () => selectStatement(null), []);

  return (
    <QueryView query={query}>
      {(statements) => {
        const statement = statements.find(({ id }) => id === statementId) ?? statements[0];
        if (!statement) return <NoStatements venue={venue} />;
        // The key returns the scroll position to the result after each selection or save.
        return (
          <StatementReport
            key={revision}
            venue={venue}
            statements={statements}
            statement={statement}
          />
        );
      }}
    </QueryView>
  );
}
