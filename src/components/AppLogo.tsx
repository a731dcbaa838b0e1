import Svg, {Path, Rect} from 'react-native-svg';
import {usePalette} from './usePalette';

const LOGO_SIZE = 96;
const WINDOW_X_POSITIONS = [33, 45.5, 58];
const WINDOW_Y_POSITIONS = [27, 41];

export function AppLogo() {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={palette.header} />
      <Rect
        x={26}
        y={19}
        width={48}
        height={62}
        rx={6}
        fill={palette.headerText}
      />
      {WINDOW_Y_POSITIONS.flatMap(y =>
        WINDOW_X_POSITIONS.map(x => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={9}
            height={9}
            rx={2}
            fill={palette.header}
          />
        )),
      )}
      <Path d="M42 81V65a8 8 0 0 1 16 0v16z" fill={palette.logoDoor} />
    </Svg>
  );
}
