import {ActionBar} from '../../components/ActionBar';
import {ActionButton} from '../../components/ActionButton';
import {HeaderButton} from '../../components/HeaderButton';
import {NavigationHeader} from '../../components/NavigationHeader';
import {ScreenLayout} from '../../components/ScreenLayout';
import type {EditorRequest, RootScreenProps} from '../../types/navigation';
import {useDealSaving} from '../common/useDealSaving';
import {ResultsContent} from './ResultsContent';

export function UnsavedResultsScreen({
  navigation,
  route,
}: RootScreenProps<'UnsavedResults'>) {
  const {dealId, content} = route.params;
  const {isSaving, saveContent} = useDealSaving();

  function returnToEditor(request: EditorRequest) {
    navigation.popTo('DealEditor', {request}, {merge: true});
  }

  return (
    <ScreenLayout
      header={
        <NavigationHeader
          title={content.name}
          subtitle="Not saved"
          actions={
            <HeaderButton
              label="Edit"
              isProminent
              onPress={() => navigation.goBack()}
            />
          }
        />
      }
      footer={
        <ActionBar>
          <ActionButton
            label="Save"
            isBusy={isSaving}
            onPress={() => saveContent(content, dealId)}
          />
        </ActionBar>
      }>
      <ResultsContent content={content} onEdit={returnToEditor} />
    </ScreenLayout>
  );
}
