import {MessageView} from '../../components/MessageView';

type NoMatchViewProps = {query: string};

export function NoMatchView({query}: NoMatchViewProps) {
  return (
    <MessageView
      icon="search-outline"
      title="No matching deals"
      message={`No name or note contains “${query.trim()}”. Try fewer words.`}
    />
  );
}
