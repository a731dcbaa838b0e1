import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {usePageContentStyle} from './usePageContentStyle';

type PageScrollViewProps = {children: ReactNode};

export function PageScrollView({children}: PageScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={usePageContentStyle()}>
      {children}
    </ScrollView>
  );
}
