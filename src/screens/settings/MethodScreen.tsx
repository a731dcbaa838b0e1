import {METHOD_TOPICS} from '../../constants/methodTopics';
import {TopicPage} from './TopicPage';

export function MethodScreen() {
  return (
    <TopicPage title="How returns are calculated" topics={METHOD_TOPICS} />
  );
}
