import {useEffect, useState} from 'react';
import {useDealActions} from '../../contexts/DealsContext';
import {useServices} from '../../contexts/ServicesContext';
import type {Deal} from '../../domain/deal';
import type {DealFileError} from '../../domain/dealFile';
import type {IncomingFile} from '../../services/FileService';
import {readDealFile} from '../../storage/readDealFile';
import {useExclusiveTask} from '../common/useExclusiveTask';
import {useWriteFailureReporter} from '../common/useWriteFailureReporter';

type ImportState =
  | {status: 'reading'}
  | {status: 'failed'; error: DealFileError}
  | {status: 'preview'; deals: readonly Deal[]}
  | {
      status: 'done';
      importedDeals: readonly Deal[];
      skippedDeals: readonly Deal[];
    };

/** `file` must not change while mounted: another file opens another screen. */
export function useImportState(file: IncomingFile | undefined) {
  const {haptics} = useServices();
  const {loadDeals, importDeals} = useDealActions();
  const reportWriteFailure = useWriteFailureReporter();
  const {isRunning, runTask} = useExclusiveTask();
  const [importState, setImportState] = useState<ImportState>({
    status: 'reading',
  });

  useEffect(() => {
    if (file !== undefined) {
      readDealFile(file).then(result =>
        setImportState(
          result.ok
            ? {status: 'preview', deals: result.deals}
            : {status: 'failed', error: result.error},
        ),
      );
    }
  }, [file]);

  /** `earlierDeals` are the deals of this file that are already imported. */
  function startImport(
    deals: readonly Deal[],
    earlierDeals: readonly Deal[] = [],
  ) {
    runTask(async () => {
      // Repeats a failed read, because leaving for the list's Retry drops the file.
      await loadDeals();
      const result = await importDeals(deals);
      if (!result.ok) {
        reportWriteFailure("Couldn't import", result.failure, () =>
          startImport(deals, earlierDeals),
        );
        return;
      }
      haptics.playFeedback('save');
      setImportState({
        status: 'done',
        importedDeals: [...earlierDeals, ...result.importedDeals],
        skippedDeals: result.skippedDeals,
      });
    });
  }

  return {importState, isImporting: isRunning, startImport};
}
