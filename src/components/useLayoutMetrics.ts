import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacingScale, textStyles, type TextVariant} from '../constants/tokens';

/** Advance widths of Inter Bold with tabular figures, in em, rounded up. */
const CHARACTER_WIDTHS = {narrow: 0.3, wide: 1.02, other: 0.65};
const NARROW_CHARACTER_PATTERN = /[\s.,/ilrtfI()-]/;
const WIDE_CHARACTER_PATTERN = /[%MW—\u2E80-\u{10FFFF}]/u;

function estimateEmWidth(text: string): number {
  let emWidth = 0;
  for (const character of text) {
    if (NARROW_CHARACTER_PATTERN.test(character)) {
      emWidth += CHARACTER_WIDTHS.narrow;
    } else if (WIDE_CHARACTER_PATTERN.test(character)) {
      emWidth += CHARACTER_WIDTHS.wide;
    } else {
      emWidth += CHARACTER_WIDTHS.other;
    }
  }
  return emWidth;
}

/**
 * Sizes, in points, from which grids and tables choose their columns before
 * the first layout pass, so that a figure is never truncated.
 */
export function useLayoutMetrics() {
  const {width, fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const pageWidth = width - insets.left - insets.right - 2 * spacingScale.lg;
  const getTextScale = (variant: TextVariant) =>
    Math.min(fontScale, textStyles[variant].maxScale);

  return {
    /** The width inside the page's margins. */
    pageWidth,
    /** The width inside a card's border and padding. */
    cardWidth: pageWidth - 2 * (spacingScale.lg + 1),
    /** The system text size, as applied to body text. */
    textScale: getTextScale('body'),
    /** The system text size, as applied to table text. */
    tableScale: getTextScale('table'),
    /** Returns the largest text scale, at least 1, at which `text` fits `width`. */
    getFittingScale(text: string, variant: TextVariant, width: number): number {
      const {fontSize, maxScale} = textStyles[variant];
      const scale = width / (estimateEmWidth(text) * fontSize);
      return Math.max(1, Math.min(scale, maxScale));
    },
    /** Returns the estimated width of the widest of `texts`. */
    estimateTextWidth(texts: readonly string[], variant: TextVariant): number {
      const emWidth = texts.reduce(
        (maxWidth, text) => Math.max(maxWidth, estimateEmWidth(text)),
        0,
      );
      return Math.ceil(
        emWidth * textStyles[variant].fontSize * getTextScale(variant),
      );
    },
  };
}
