import {useEffect, useState} from 'react';
import {useDealActions} from '../../contexts/DealsContext';
import {useServices} from '../../contexts/ServicesContext';
import type {Deal} from '../../domain/deal';
import type {DealFileError} from '../../domain/dealFile';
import type {IncomingFile} from '../../services/FileService';
import {readDealFile} from '../../storage/readDealFile';
import {useExclusiveTask} from '../shared/useExclusiveTask';
import {useWriteFailureReporter} from '../shared/useWriteFailureReporter';

type ImportState =
  | {status: 'reading'}
  | {status: 'failed'; error: DealFileError}
  | {status: 'preview'; deals: readonly Deal[]}
  | {
      status: 'done';
      importedDeals: readonly Deal[];
      skippedDeals: readonly Deal[];
    };

const READING_STATE: ImportState = {status: 'reading'};

export function useImportState(file: IncomingFile | null) {
  const {haptics} = useServices();
  const {importDeals} = useDealActions();
  const reportWriteFailure = useWriteFailureReporter();
  const {isRunning, runTask} = useExclusiveTask();
  // Keyed by file, because another one can arrive while this screen is open.
  const [statesByFile, setStatesByFile] = useState(
    new Map<IncomingFile | null, ImportState>(),
  );

  useEffect(() => {
    if (file !== null) {
      readDealFile(file).then(result => {
        const state: ImportState = result.ok
          ? {status: 'preview', deals: result.deals}
          : {status: 'failed', error: result.error};
        setStatesByFile(current => new Map(current).set(file, state));
      });
    }
  }, [file]);

  /** `earlierDeals` are the deals of this file that are already imported. */
  function startImport(
    deals: readonly Deal[],
    earlierDeals: readonly Deal[] = [],
  ) {
    runTask(async () => {
      const result = await importDeals(deals);
      if (!result.ok) {
        reportWriteFailure("Couldn't import", result.failure, () =>
          startImport(deals, earlierDeals),
        );
        return;
      }
      haptics.playFeedback('save');
      const state: ImportState = {
        status: 'done',
        importedDeals: [...earlierDeals, ...result.importedDeals],
        skippedDeals: result.skippedDeals,
      };
      setStatesByFile(current => new Map(current).set(file, state));
    });
  }

  return {
    importState: statesByFile.get(file) ?? READING_STATE,
    isImporting: isRunning,
    startImport,
  };
}
