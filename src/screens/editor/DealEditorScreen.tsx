import {useEffect, useMemo, useRef} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {useDebounce} from 'use-debounce';
import {ActionButton} from '../../components/ActionButton';
import {FormScrollView} from '../../components/form/FormScrollView';
import {HeaderButton} from '../../components/HeaderButton';
import {NavigationHeader} from '../../components/NavigationHeader';
import {ScreenLayout} from '../../components/ScreenLayout';
import {useSettings} from '../../contexts/SettingsContext';
import type {DealInputs} from '../../domain/deal';
import {fixEstimates} from '../../domain/dealForm/formUpdates';
import {analyzeDeal} from '../../domain/underwriting/dealAnalysis';
import type {RootScreenProps} from '../../types/navigation';
import {DiscardGuard} from '../common/DiscardGuard';
import {useDealSaving} from '../common/useDealSaving';
import {useProGate} from '../common/useProGate';
import {EditorNotice} from './EditorNotice';
import {EditorSections} from './EditorSections';
import {describeFormProblem} from './formStatus';
import {SummaryStrip} from './SummaryStrip';
import {useDealForm} from './useDealForm';
import {useDraftPersistence} from './useDraftPersistence';

const RECALCULATION_DELAY_MS = 150;

/** Follows valid `inputs` after a delay, and becomes null with them at once. */
function useDebouncedAnalysis(inputs: DealInputs | null) {
  const {targets} = useSettings();
  const [debouncedInputs] = useDebounce(inputs, RECALCULATION_DELAY_MS);
  const analysis = useMemo(
    () => debouncedInputs && analyzeDeal(debouncedInputs, targets),
    [debouncedInputs, targets],
  );
  return inputs && analysis;
}

export function DealEditorScreen({
  navigation,
  route: {params},
}: RootScreenProps<'DealEditor'>) {
  const formState = useDealForm(params);
  const {form, setForm, evaluation, hasUnsavedChanges, origin} = formState;
  const {content} = evaluation;
  const analysis = useDebouncedAnalysis(content?.inputs ?? null);
  const {isSaving, saveContent} = useDealSaving();
  const runWithPro = useProGate();
  const releaseDraft = useDraftPersistence(
    params.draftId,
    hasUnsavedChanges ? form : null,
  );

  // The notice that explains new input is at the top.
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (origin !== null) {
      scrollViewRef.current?.scrollTo({y: 0, animated: false});
    }
  }, [origin]);

  function viewResults() {
    if (content !== null) {
      Keyboard.dismiss();
      setForm(fixEstimates);
      navigation.navigate('UnsavedResults', {dealId: form.dealId, content});
    }
  }

  function openCompPicker() {
    Keyboard.dismiss();
    runWithPro('comps', () =>
      navigation.navigate('CompPicker', {hasUnsavedInput: hasUnsavedChanges}),
    );
  }

  const saveAction = {
    label: 'Save',
    isBusy: isSaving,
    onPress: () => content && saveContent(content, form.dealId),
  };
  const viewAction = {label: 'View results', onPress: viewResults};
  const [mainAction, secondaryAction] = params.isCalculateOnly
    ? [viewAction, saveAction]
    : [saveAction, viewAction];
  const savingTitle = form.dealId === null ? 'New deal' : 'Edit deal';

  return (
    <ScreenLayout
      header={
        <NavigationHeader
          title={params.isCalculateOnly ? 'Calculator' : savingTitle}
          backLabel="Cancel"
          actions={
            <HeaderButton {...mainAction} isProminent isDisabled={!content} />
          }>
          <SummaryStrip
            analysis={analysis}
            problem={describeFormProblem(form, evaluation)}
            hasOutdatedEstimates={formState.outdatedEstimateKeys.length > 0}
            onPress={viewResults}
          />
        </NavigationHeader>
      }>
      {/* Text typed during the write would be lost when the editor closes. */}
      <View
        collapsable={false}
        style={[styles.form, isSaving && styles.locked]}>
        <FormScrollView ref={scrollViewRef}>
          {origin && (
            <EditorNotice origin={origin} onUndoTrial={formState.undoTrial} />
          )}
          <EditorSections
            formState={formState}
            analysis={analysis}
            onUseComps={openCompPicker}
          />
          <ActionButton
            {...secondaryAction}
            variant="secondary"
            isDisabled={!content}
          />
        </FormScrollView>
      </View>
      <DiscardGuard
        hasUnsavedChanges={hasUnsavedChanges}
        onLeave={releaseDraft}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  form: {flex: 1},
  locked: {pointerEvents: 'none'},
});
