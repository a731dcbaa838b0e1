import {CommonActions, type NavigationState} from '@react-navigation/native';
import {Keyboard} from 'react-native';
import {useDealActions} from '../../contexts/DealsContext';
import {useServices} from '../../contexts/ServicesContext';
import type {DealContent} from '../../domain/deal';
import {useExclusiveTask} from './useExclusiveTask';
import {useRootNavigation} from './useRootNavigation';
import {useWriteFailureReporter} from './useWriteFailureReporter';

/** Replaces the topmost editor, and the screens above it, with the deal's Results. */
function buildShowResultsAction(state: NavigationState, dealId: string) {
  const editorIndex = state.routes
    .map(({name}) => name)
    .lastIndexOf('DealEditor');
  const lowerRoutes = state.routes.slice(0, editorIndex);
  const {name, params} = lowerRoutes[editorIndex - 1];
  const returnsToResults =
    name === 'Results' && (params as {dealId: string}).dealId === dealId;
  const routes = returnsToResults
    ? lowerRoutes
    : [...lowerRoutes, {name: 'Results', params: {dealId}}];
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
  const {saveDeal} = useDealActions();
  const reportWriteFailure = useWriteFailureReporter();
  const {isRunning, runTask} = useExclusiveTask();

  function saveContent(content: DealContent, dealId: string | null): void {
    // The screen stays on show, and takes taps, while it slides away.
    if (!navigation.isFocused()) {
      return;
    }
    Keyboard.dismiss();
    runTask(async () => {
      const result = await saveDeal(content, dealId);
      if (!result.ok) {
        reportWriteFailure("Couldn't save", result.failure, () =>
          saveContent(content, dealId),
        );
        return;
      }
      haptics.playFeedback('save');
      if (navigation.isFocused()) {
        navigation.dispatch(state =>
          buildShowResultsAction(state, result.deal.id),
        );
      }
    });
  }

  return {isSaving: isRunning, saveContent};
}
