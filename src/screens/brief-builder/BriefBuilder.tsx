import { useState } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Disclaimer } from '@/components/Disclaimer';
import { Notice } from '@/components/Notice';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import {
  applyPolish,
  createBrief,
  editBrief,
  getBriefText,
  isBriefEdited,
  isBriefOutdated,
  markBriefCurrent,
  resolveBrief,
  toggleSection,
  undoPolish,
} from '@/domain/brief/brief';
import type { NegotiatingPosition } from '@/domain/brief/position';
import type { BriefSection } from '@/domain/brief/sections';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { BriefStore } from '@/stores/brief.store';
import { LetterCard } from './LetterCard';
import { LetterEditor } from './LetterEditor';
import { OutdatedCard } from './OutdatedCard';
import { PolishSheet } from './PolishSheet';
import { SectionList } from './SectionList';
import { ShareFooter } from './ShareFooter';
import { usePolish } from './usePolish';

export const BRIEF_TITLE = 'Negotiation brief';

interface BriefBuilderProps {
  position: NegotiatingPosition;
  store: BriefStore;
}

export function BriefBuilder({ position, store }: BriefBuilderProps) {
  const { brief: storedBrief, hasSaveFailed, setBrief } = useStore(store);
  const brief = resolveBrief(storedBrief, position);
  const text = getBriefText(brief);
  const [isEditing, setIsEditing] = useState(false);
  /** The sections of a rewrite that awaits confirmation. */
  const [pendingSections, setPendingSections] = useState<readonly BriefSection[] | null>(null);
  const { discardDialog } = useUnsavedChangesGuard(hasSaveFailed);
  const polish = usePolish(text, (polishedText) => setBrief(applyPolish(brief, polishedText)));

  function rewriteLetter(sections: readonly BriefSection[]) {
    setPendingSections(null);
    setBrief(createBrief(position, sections));
  }

  function requestRewrite(sections: readonly BriefSection[]) {
    if (isBriefEdited(brief) && text.trim() !== '') setPendingSections(sections);
    else rewriteLetter(sections);
  }

  const saveFailureNotice = hasSaveFailed ? (
    <Notice
      tone="danger"
      icon="error"
      title="Not saved."
      action={{ label: 'Retry', onPress: () => setBrief(brief) }}
    >
      Your changes are still here, but not stored on this phone yet.
    </Notice>
  ) : null;

  return (
    <Screen>
      <ScreenHeader title={BRIEF_TITLE} subtitle={position.venue.name} />
      <ScreenBody>
        {isEditing ? null : saveFailureNotice}
        {isBriefOutdated(brief, position) ? (
          <OutdatedCard
            onRewrite={() => requestRewrite(brief.sections)}
            onKeep={() => setBrief(markBriefCurrent(brief, position))}
          />
        ) : null}
        <SectionList
          position={position}
          selectedSections={brief.sections}
          onToggle={(section) => requestRewrite(toggleSection(brief.sections, section))}
        />
        <LetterCard
          brief={brief}
          onEdit={() => setIsEditing(true)}
          onPolish={polish.requestConsent}
          onUndoPolish={() => setBrief(undoPolish(brief))}
          onRewrite={() => requestRewrite(brief.sections)}
        />
        <Disclaimer />
      </ScreenBody>
      <ShareFooter venue={position.venue} text={text} />
      {isEditing ? (
        <LetterEditor
          text={text}
          notice={saveFailureNotice}
          onChangeText={(typedText) => setBrief(editBrief(brief, typedText))}
          onClose={() => setIsEditing(false)}
        />
      ) : null}
      {polish.request ? (
        <PolishSheet
          request={polish.request}
          isSending={polish.isSending}
          onSend={polish.sendRequest}
          onClose={polish.closeRequest}
        />
      ) : null}
      {pendingSections ? (
        <ConfirmDialog
          title="Replace your edits?"
          message="Tillmark will write a new letter from your figures. Anything you typed or polished will be lost."
          confirmLabel="Rewrite letter"
          cancelLabel="Keep my edits"
          isDestructive
          onConfirm={() => rewriteLetter(pendingSections)}
          onCancel={() => setPendingSections(null)}
        />
      ) : null}
      {discardDialog}
    </Screen>
  );
}
