import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, FeGaussianBlur, Filter, G, Rect} from 'react-native-svg';
import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {SectionCard} from '../../components/SectionCard';
import {usePalette} from '../../components/usePalette';
import {spacingScale} from '../../constants/tokens';
import type {PaywallReason} from '../../types/navigation';
import {usePaywall} from '../common/usePaywall';

type LockedCardProps = {title: string; message: string; reason: PaywallReason};

const GRID_INDEXES = [0, 1, 2, 3, 4];

/** Blurs fixed shapes. It receives no figure, so it cannot reveal one. */
export function LockedCard({title, message, reason}: LockedCardProps) {
  const palette = usePalette();
  const openPaywall = usePaywall();
  const filterId = useId();

  return (
    <SectionCard title={title} accessory={<Badge label="PRO" tone="caution" />}>
      <View style={styles.body}>
        <View
          aria-hidden
          testID="blurred-placeholder"
          style={StyleSheet.absoluteFill}>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 330 190"
            preserveAspectRatio="none">
            <Defs>
              <Filter id={filterId}>
                <FeGaussianBlur stdDeviation={5} />
              </Filter>
            </Defs>
            <G filter={`url(#${filterId})`}>
              {GRID_INDEXES.flatMap(rowIndex =>
                GRID_INDEXES.map(columnIndex => (
                  <Rect
                    key={`${rowIndex},${columnIndex}`}
                    x={12 + columnIndex * 63}
                    y={12 + rowIndex * 35}
                    width={54}
                    height={25}
                    rx={6}
                    fill={palette.accent}
                    fillOpacity={0.2 + 0.035 * (columnIndex - rowIndex)}
                  />
                )),
              )}
            </G>
          </Svg>
        </View>
        <AppText weight="semiBold" align="center" style={styles.message}>
          {message}
        </AppText>
        <ActionButton
          label="Unlock Pro"
          icon="lock-closed"
          onPress={() => openPaywall(reason)}
          style={styles.button}
        />
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  body: {
    minHeight: 184,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.md,
    padding: spacingScale.lg,
  },
  message: {paddingHorizontal: spacingScale.lg},
  button: {maxWidth: '100%', paddingHorizontal: spacingScale.lg},
});
