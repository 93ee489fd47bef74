import { useState } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenFooter } from '@/components/ScreenFooter';
import { openImportFile, type ImportFile } from '@/domain/import/import-file';
import { ImportRefusalError, REFUSALS, type RefusalCode } from '@/domain/import/refusal';
import { checkFileSize } from '@/domain/import/size-check';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { FileGuide } from './FileGuide';
import { waitForPaint } from './wait-for-paint';

/** The last file picked, while it is being read or after it was refused. */
interface Attempt {
  fileName: string;
  refusalCode: RefusalCode | null;
}

interface FileStepProps {
  /** The file that is already open, after going back to this step. */
  fileName: string | null;
  onOpened(fileName: string, file: ImportFile): void;
  onContinue(): void;
}

function AttemptState({ fileName, refusalCode }: Attempt) {
  if (refusalCode === null) {
    return <EmptyState icon="hourglass-top" title="Reading your file" message={fileName} />;
  }
  const { title, advice } = REFUSALS[refusalCode];
  return <EmptyState icon="error-outline" tone="danger" title={title} message={advice} />;
}

export function FileStep({ fileName, onOpened, onContinue }: FileStepProps) {
  const { filePicker } = useServices();
  const [attempt, setAttempt] = useState<Attempt | null>(null);

  async function pickAndOpenFile() {
    const pickedFile = await filePicker.pickFile();
    if (!pickedFile) return;
    setAttempt({ fileName: pickedFile.name, refusalCode: null });
    try {
      checkFileSize(pickedFile.sizeBytes);
      const bytes = await pickedFile.readBytes();
      await waitForPaint();
      onOpened(pickedFile.name, openImportFile(bytes));
    } catch (error) {
      const refusalCode = error instanceof ImportRefusalError ? error.code : 'UNREADABLE';
      setAttempt({ fileName: pickedFile.name, refusalCode });
    }
  }

  const chooseFile = useAction(pickAndOpenFile, {
    errorMessage: 'That file could not be opened. Try again.',
  });
  const isReading = attempt?.refusalCode === null;
  const canContinue = fileName !== null && !isReading;
  const chooseLabel = attempt || fileName ? 'Choose another file' : 'Choose file';

  return (
    <>
      <ScreenBody>
        {canContinue ? (
          <ListCard>
            <ListRow
              icon="description"
              title={fileName}
              subtitle="Continue with this file, or choose another"
            />
          </ListCard>
        ) : null}
        {attempt ? <AttemptState {...attempt} /> : <FileGuide />}
      </ScreenBody>
      <ScreenFooter>
        {canContinue ? <Button label="Continue" onPress={onContinue} /> : null}
        <Button
          label={isReading ? 'Reading…' : chooseLabel}
          variant={canContinue ? 'tonal' : 'solid'}
          isBusy={chooseFile.isRunning}
          onPress={chooseFile.run}
        />
      </ScreenFooter>
    </>
  );
}
