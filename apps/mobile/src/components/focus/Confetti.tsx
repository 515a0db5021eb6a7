import { CATEGORY_COLORS } from '@hourwick/core/model';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { useStillness } from '@/providers/motion';
import { useTracked, useTracker } from '@/providers/tracker';
import { layout } from '@/theme';

const PIECES = 48;
const FALL_MS = 3200;
const PALETTE = Object.values(CATEGORY_COLORS).slice(0, 6);

/** Evenly spread values from 0 to 1 that look random: steps of an irrational size never repeat. */
const scatter = (index: number, prime: number) => (index * Math.sqrt(prime)) % 1;

function Piece({ index }: { index: number }) {
  const { width, height } = useWindowDimensions();
  const reach = (scatter(index, 2) - 0.5) * width;
  const turns = (scatter(index, 3) - 0.5) * 1440;
  const at = (x: number, y: number, turn: number) => [
    { translateX: x },
    { translateY: y },
    { rotate: `${turn}deg` },
  ];
  return (
    <Animated.View
      style={{
        position: 'absolute',
        left: width / 2,
        top: height * 0.42,
        animationName: {
          '0%': { opacity: 1, transform: at(0, 0, 0), animationTimingFunction: 'ease-out' },
          '22%': {
            opacity: 1,
            transform: at(reach * 0.8, -height * (0.04 + 0.34 * scatter(index, 7)), turns * 0.3),
            animationTimingFunction: 'ease-in',
          },
          '100%': { opacity: 0, transform: at(reach * 1.2, height * 0.55, turns) },
        },
        animationDuration: FALL_MS * (0.65 + 0.35 * scatter(index, 11)),
        animationFillMode: 'forwards',
      }}
    >
      <Svg width={8} height={14}>
        <Rect
          width={8}
          height={index % 4 ? 14 : 8}
          rx={index % 4 ? 2 : 4}
          fill={PALETTE[index % PALETTE.length]}
        />
      </Svg>
    </Animated.View>
  );
}

/** Falls over whichever screen is open when a work phase is completed. */
export function Confetti() {
  const { state } = useTracker();
  const celebratedAt = useTracked((current) => current.celebratedAt);
  const isStill = useStillness();

  useEffect(() => {
    if (celebratedAt === null) return;
    const timeout = setTimeout(() => state.setState({ celebratedAt: null }), FALL_MS);
    return () => clearTimeout(timeout);
  }, [celebratedAt, state]);

  if (celebratedAt === null || isStill) return null;
  return (
    <View key={celebratedAt} testID="confetti" style={layout.overlay}>
      {Array.from({ length: PIECES }, (_, index) => (
        <Piece key={index} index={index + 1} />
      ))}
    </View>
  );
}
