import {SectionCard} from '../../components/SectionCard';
import {SegmentedControl} from '../../components/SegmentedControl';
import {LEGAL_TOPICS} from '../../constants/legalTopics';
import type {RootScreenProps} from '../../types/navigation';
import {TopicPage} from './TopicPage';

const PAGE_OPTIONS = [
  {value: 'privacy', label: 'Privacy policy'},
  {value: 'terms', label: 'Terms of use'},
] as const;

export function LegalScreen({navigation, route}: RootScreenProps<'Legal'>) {
  const {page} = route.params;
  return (
    <TopicPage title="Privacy and terms" topics={LEGAL_TOPICS[page]}>
      <SectionCard>
        <SegmentedControl
          label="Page"
          options={PAGE_OPTIONS}
          selectedValue={page}
          onSelect={nextPage => navigation.setParams({page: nextPage})}
        />
      </SectionCard>
    </TopicPage>
  );
}
