import {useState} from 'react';
import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {MessageView} from '../../components/MessageView';
import {useAnnouncement} from '../../components/useAnnouncement';
import {useDealActions} from '../../contexts/DealsContext';
import {formatCount} from '../../utils/formatters';
import {useExclusiveTask} from '../common/useExclusiveTask';
import {useRootNavigation} from '../common/useRootNavigation';
import {DealNotices} from './DealNotices';

export function ReadErrorView() {
  const navigation = useRootNavigation();
  const {loadDeals} = useDealActions();
  const {isRunning, runTask} = useExclusiveTask();
  const [failedRetryCount, setFailedRetryCount] = useState(0);
  const retryMessage =
    failedRetryCount === 0
      ? null
      : `Retry failed ${formatCount(failedRetryCount, 'time')}. Restarting the phone may help.`;
  useAnnouncement(retryMessage);

  async function retryRead() {
    await loadDeals();
    // A successful read has unmounted this view.
    setFailedRetryCount(count => count + 1);
  }

  return (
    <MessageView
      banner={<DealNotices />}
      icon="alert-circle-outline"
      tone="loss"
      title="Couldn't read your deals"
      message="Nothing has been changed or deleted. Saving is paused until they open.">
      {retryMessage !== null && (
        <AppText variant="label" color="loss" align="center">
          {retryMessage}
        </AppText>
      )}
      <ActionButton
        label="Retry"
        icon="refresh"
        isBusy={isRunning}
        onPress={() => runTask(retryRead)}
      />
      <ActionButton
        label="Calculate without saving"
        variant="secondary"
        onPress={() =>
          navigation.navigate('DealEditor', {isCalculateOnly: true})
        }
      />
    </MessageView>
  );
}
