import {StyleSheet} from 'react-native';
import {AppText} from './AppText';

type SectionTitleProps = {children: string};

/** The small heading of a group of rows inside a card. */
export function SectionTitle({children}: SectionTitleProps) {
  return (
    <AppText
      role="heading"
      variant="tableCaption"
      weight="semiBold"
      color="accent"
      style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {textTransform: 'uppercase', letterSpacing: 0.3},
});
