import { useState } from 'react';

import { updateFooterLine } from '@/database/menu.repository';
import { getPlan } from '@/database/plan.repository';
import { buildFileName } from '@/domain/export/file-name';
import { writeMenuCsv } from '@/domain/export/menu-csv';
import { renderMenuHtml } from '@/domain/export/menu-html';
import { getPdfPage } from '@/domain/export/pdf-page';
import { listNewPriceLines } from '@/domain/export/plan-export';
import { writeTillCsv } from '@/domain/export/till-csv';
import type { Menu } from '@/domain/menu/menu';
import { listPriceLines } from '@/domain/menu/price-line';
import type { Venue } from '@/domain/venue';
import { useAction } from '@/hooks/useAction';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { useServices, useToday } from '@/hooks/useServices';

type ShareRequest =
  | { kind: 'MENU_CSV' }
  | { kind: 'TILL_CSV'; planId: string }
  /** A null `planId` prints the current prices. */
  | { kind: 'MENU_PDF'; planId: string | null; footerLine: string };

export interface FileSharing {
  shareFile(request: ShareRequest): void;
  busyKind: ShareRequest['kind'] | null;
}

/** One action serves all three files, because Android rejects a second open share sheet. */
export function useFileSharing(venue: Venue, menu: Menu): FileSharing {
  const { database, sharing } = useServices();
  const today = useToday();
  const [lastKind, setLastKind] = useState<ShareRequest['kind'] | null>(null);
  const saveFooterLine = useDatabaseWrite(
    (transaction, footerLine: string) => updateFooterLine(transaction, menu.id, footerLine),
    { errorMessage: 'The footer line is on this PDF, but could not be saved for next time.' },
  );

  function getFileName(contents: string, extension: 'csv' | 'pdf') {
    return buildFileName([venue.name, menu.name, contents], today, extension);
  }

  async function loadPlanLines(planId: string) {
    const plan = await database.runTransaction((transaction) => getPlan(transaction, planId));
    return plan.lines;
  }

  async function shareMenuPdf(planId: string | null, footerLine: string) {
    const lines = planId
      ? listNewPriceLines(await loadPlanLines(planId))
      : listPriceLines(menu.items);
    await sharing.sharePdf({
      fileName: getFileName(planId ? 'new prices' : 'current prices', 'pdf'),
      html: renderMenuHtml({ venue, menuName: menu.name, lines, footerLine }),
      page: getPdfPage(venue.currency),
    });
    if (footerLine !== menu.footerLine) await saveFooterLine.run(footerLine);
  }

  async function createAndShare(request: ShareRequest) {
    setLastKind(request.kind);
    switch (request.kind) {
      case 'MENU_CSV':
        return sharing.shareCsv({
          fileName: getFileName('current prices', 'csv'),
          text: writeMenuCsv(menu.items),
        });
      case 'TILL_CSV':
        return sharing.shareCsv({
          fileName: getFileName('till prices', 'csv'),
          text: writeTillCsv(await loadPlanLines(request.planId)),
        });
      case 'MENU_PDF':
        return shareMenuPdf(request.planId, request.footerLine);
    }
  }

  const { run, isRunning } = useAction(createAndShare, {
    errorMessage: 'The file could not be shared. Check that your phone has space, then try again.',
  });
  return { shareFile: run, busyKind: isRunning ? lastKind : null };
}
