import type {ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {NavigationHeader} from '../../components/NavigationHeader';
import {PageScrollView} from '../../components/PageScrollView';
import {ScreenLayout} from '../../components/ScreenLayout';
import {SectionCard} from '../../components/SectionCard';

type TopicPageProps = {
  title: string;
  topics: readonly {title: string; paragraphs: readonly string[]}[];
  /** Shown above the first topic. */
  children?: ReactNode;
};

export function TopicPage({title, topics, children}: TopicPageProps) {
  return (
    <ScreenLayout header={<NavigationHeader title={title} />}>
      <PageScrollView>
        {children}
        {topics.map(topic => (
          <SectionCard key={topic.title} title={topic.title}>
            {topic.paragraphs.map(paragraph => (
              <AppText key={paragraph} color="secondaryText">
                {paragraph}
              </AppText>
            ))}
          </SectionCard>
        ))}
      </PageScrollView>
    </ScreenLayout>
  );
}
