import {Children, Fragment, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from '../../components/Divider';
import {SectionCard} from '../../components/SectionCard';
import {spacingScale} from '../../constants/tokens';

type SettingsGroupProps = {children: ReactNode};

/** A card of rows, with dividers that start at the rows' labels. */
export function SettingsGroup({children}: SettingsGroupProps) {
  return (
    <SectionCard style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: spacingScale.xs},
  divider: {marginLeft: 48},
});
