import { create } from 'zustand';

interface StatementSelection {
  /** The statement that the Statement tab shows. With null or an unknown id, it shows the latest. */
  statementId: string | null;
  /** Changes on every selection, also of the statement that is already selected. */
  revision: number;
}

/** Shared by two routes: Statement Entry selects what it saves, and the Statement tab shows it. */
export const useStatementSelectionStore = create<StatementSelection>(() => ({
  statementId: null,
  revision: 0,
}));

export function selectStatement(statementId: string | null) {
  useStatementSelectionStore.setState(({ revision }) => ({ statementId, revision: revision + 1 }));
}
