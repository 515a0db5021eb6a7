import { useWindowDimensions } from 'react-native';

import { COLUMN_WIDTH, space } from '@/theme';

/** The width of a screen's content. Known before layout, so charts draw on their first render. */
export const useColumnWidth = (): number =>
  Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.xl;

/** The width inside a card's padding and hairline. */
export const useCardWidth = (): number => useColumnWidth() - 2 * (space.lg + 1);

/** How much the system enlarges text, up to the 200% that the app follows. */
export const useTextScale = (): number => Math.min(2, useWindowDimensions().fontScale);
