import {CommonActions, type NavigationState} from '@react-navigation/native';
import {Keyboard} from 'react-native';
import {useDealActions} from '../../contexts/DealsContext';
import {useServices} from '../../contexts/ServicesContext';
import type {DealContent} from '../../domain/deal';
import {useExclusiveTask} from './useExclusiveTask';
import {useRootNavigation} from './useRootNavigation';
import {useWriteFailureReporter} from './useWriteFailureReporter';

/**
 * Replaces the editor at `editorIndex`, and the screens that it opened, with the
 * deal's Results. A file that another app opened during the write stays on top.
 */
function buildShowResultsAction(
  state: NavigationState,
  editorIndex: number,
  dealId: string,
) {
  const lowerRoutes = state.routes.slice(0, editorIndex);
  const {name, params} = lowerRoutes[editorIndex - 1];
  const returnsToResults =
    name === 'Results' && (params as {dealId: string}).dealId === dealId;
  const routes = [
    ...lowerRoutes,
    ...(returnsToResults ? [] : [{name: 'Results', params: {dealId}}]),
    ...state.routes.slice(editorIndex).filter(route => route.name === 'Import'),
  ];
  return CommonActions.reset({
    ...state,
    routes,
    index: routes.length - 1,
  } as NavigationState);
}

/** Saves an editor's content, from the editor or from its unsaved Results. */
export function useDealSaving() {
  const navigation = useRootNavigation();
  const {haptics} = useServices();
  const {loadDeals, saveDeal} = useDealActions();
  const reportWriteFailure = useWriteFailureReporter();
  const {isRunning, runTask} = useExclusiveTask();

  function showResults(editorKey: string | undefined, dealId: string): void {
    const state = navigation.getState();
    const editorIndex = state.routes.findIndex(({key}) => key === editorKey);
    if (editorIndex !== -1) {
      navigation.dispatch(buildShowResultsAction(state, editorIndex, dealId));
    }
  }

  function saveContent(content: DealContent, dealId: string | null): void {
    // The screen stays on show, and takes taps, while it slides away.
    if (!navigation.isFocused()) {
      return;
    }
    Keyboard.dismiss();
    const editorKey = navigation
      .getState()
      .routes.filter(({name}) => name === 'DealEditor')
      .pop()?.key;
    runTask(async () => {
      // After a read error, the list's Retry is reachable only by discarding.
      await loadDeals();
      const result = await saveDeal(content, dealId);
      if (!result.ok) {
        reportWriteFailure("Couldn't save", result.failure, () =>
          saveContent(content, dealId),
        );
        return;
      }
      haptics.playFeedback('save');
      showResults(editorKey, result.deal.id);
    });
  }

  return {isSaving: isRunning, saveContent};
}
