import type {ComponentProps} from 'react';
import {spacingScale} from '../constants/tokens';
import {AppText} from './AppText';
import {useLayoutMetrics} from './useLayoutMetrics';

type FigureTextProps = ComponentProps<typeof AppText> & {
  children: string;
  /** The part of a card's inner width that the text cannot use. */
  inset?: number;
};

/** Grows with the system text size only while each figure fits on one line. */
export function FigureText({
  variant = 'body',
  inset = spacingScale.sm,
  ...textProps
}: FigureTextProps) {
  const {cardWidth, getFittingScale} = useLayoutMetrics();
  const wordScales = textProps.children
    .split(' ')
    .map(word => getFittingScale(word, variant, cardWidth - inset));
  return (
    <AppText
      variant={variant}
      maxFontSizeMultiplier={Math.min(...wordScales)}
      {...textProps}
    />
  );
}
