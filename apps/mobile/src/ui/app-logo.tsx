import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { avatarSizes, darkTheme, lightTheme } from './theme.ts';

/** The app icon: a child inside a pair of arms. assets/icon.svg holds the same drawing. */
export function AppLogo(): ReactElement {
  const { primary, background } = lightTheme.colors;
  return (
    <Svg aria-hidden width={avatarSizes.large} height={avatarSizes.large} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={primary} />
      <Path
        d="M50 79C31 66 21 55 21 42a16 16 0 0 1 29-9a16 16 0 0 1 29 9c0 13-10 24-29 37Z"
        fill="none"
        stroke={background}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Circle cx={50} cy={52} r={8.5} fill={darkTheme.categoryColors.mood} />
    </Svg>
  );
}
