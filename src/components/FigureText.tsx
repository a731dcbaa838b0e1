import type {ComponentProps} from 'react';
import {spacingScale} from '../constants/tokens';
import {AppText} from './AppText';
import {useLayoutMetrics} from './useLayoutMetrics';

type FigureTextProps = ComponentProps<typeof AppText> & {children: string};

/** A figure that grows with the system text size only as far as a card fits it. */
export function FigureText({variant = 'body', ...textProps}: FigureTextProps) {
  const {cardWidth, getFittingScale} = useLayoutMetrics();
  return (
    <AppText
      variant={variant}
      maxFontSizeMultiplier={getFittingScale(
        textProps.children,
        variant,
        cardWidth - spacingScale.sm,
      )}
      {...textProps}
    />
  );
}
