import {Platform} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {useSettings} from '../../contexts/SettingsContext';
import type {DealContent} from '../../domain/deal';
import {buildReportHtml} from '../../report/reportHtml';
import {buildFileBaseName} from '../../utils/fileName';
import {showExportFailure} from '../common/useDealFileExport';
import {useExclusiveTask} from '../common/useExclusiveTask';
import {useProGate} from '../common/useProGate';

export function usePdfExport(content: DealContent) {
  const {files, getCurrentTime} = useServices();
  const {currencySymbol} = useSettings();
  const runWithPro = useProGate();
  const {isRunning, runTask} = useExclusiveTask();

  /** Resolves once the PDF is rendered: on iOS the share itself may never settle. */
  function renderAndShare(): Promise<void> {
    const html = buildReportHtml({
      content,
      currencySymbol,
      createdAt: getCurrentTime(),
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
    });
    const baseName = buildFileBaseName(content.name);
    return new Promise(resolve => {
      files
        .sharePdf({baseName, html, onRendered: resolve})
        .catch(showExportFailure)
        .finally(resolve);
    });
  }

  return {
    isExportingPdf: isRunning,
    exportPdf: () => runWithPro('pdf', () => runTask(renderAndShare)),
  };
}
