import {useState} from 'react';
import {useDebouncedCallback} from 'use-debounce';
import {ActionButton} from '../../components/ActionButton';
import {BottomSheet} from '../../components/BottomSheet';
import {ButtonRow} from '../../components/ButtonRow';
import {runAfterSheetCloses} from '../../components/runAfterSheetCloses';
import {showToast} from '../../components/ToastHost';
import {useServices} from '../../contexts/ServicesContext';
import type {Deal} from '../../domain/deal';
import {serializeDealFile} from '../../domain/dealFile';
import {buildFileBaseName} from '../../utils/fileName';

const DOUBLE_TAP_MS = 500;

export function showExportFailure(): void {
  showToast('error', "Couldn't export");
}

/** The caller renders `notesSheet`, which asks whether the file includes notes. */
export function useDealFileExport(deals: readonly Deal[], name: string) {
  const {files} = useServices();
  const [isAskingAboutNotes, setIsAskingAboutNotes] = useState(false);

  async function shareFile(includeNotes: boolean) {
    try {
      await files.shareDealFile({
        baseName: buildFileBaseName(name),
        text: serializeDealFile(deals, {includeNotes}),
      });
    } catch {
      showExportFailure();
    }
  }

  function answerNotesQuestion(includeNotes: boolean) {
    setIsAskingAboutNotes(false);
    runAfterSheetCloses(() => shareFile(includeNotes));
  }

  // Not a busy state, because on iOS the share may never settle.
  const exportFile = useDebouncedCallback(
    () => {
      if (deals.some(deal => deal.notes !== undefined)) {
        setIsAskingAboutNotes(true);
      } else {
        shareFile(false);
      }
    },
    DOUBLE_TAP_MS,
    {leading: true, trailing: false},
  );

  const notesSheet = isAskingAboutNotes && (
    <BottomSheet
      title="Include your notes?"
      message="Anyone who opens the file can read them."
      onClose={() => setIsAskingAboutNotes(false)}>
      <ButtonRow>
        <ActionButton
          label="Without notes"
          variant="secondary"
          onPress={() => answerNotesQuestion(false)}
        />
        <ActionButton
          label="Include notes"
          variant="secondary"
          onPress={() => answerNotesQuestion(true)}
        />
      </ButtonRow>
    </BottomSheet>
  );

  return {exportFile, notesSheet};
}
