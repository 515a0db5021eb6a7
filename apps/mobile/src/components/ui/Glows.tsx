import { memo, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { colors, glows, layout, MAX_GLOW_OPACITY, type Mood } from '@/theme';

const drift = (x: number, y: number) =>
  css.keyframes({
    from: { transform: [{ translateX: 0 }, { translateY: 0 }] },
    to: { transform: [{ translateX: x }, { translateY: y }] },
  });

const PLACES = [
  { x: 0.08, y: 0.02, opacity: MAX_GLOW_OPACITY, seconds: 17, path: drift(70, 50) },
  { x: 1, y: 0.88, opacity: 0.34, seconds: 23, path: drift(-60, -80) },
];

// Drawn small and scaled up: a gradient loses nothing, and its bitmap stays small.
const DRAWN_SIZE = 200;

export interface GlowsProps {
  mood: Mood;
  moving?: boolean;
}

/** The background: two soft glows that drift. */
export const Glows = memo(function Glows({ mood, moving }: GlowsProps) {
  const { width, height } = useWindowDimensions();
  const id = useId();
  const scale = (Math.max(width, height) * 0.95) / DRAWN_SIZE;
  return (
    <View aria-hidden style={[layout.overlay, styles.ground]}>
      {PLACES.map((place, index) => (
        <Animated.View
          key={index}
          style={{
            position: 'absolute',
            left: place.x * width - DRAWN_SIZE / 2,
            top: place.y * height - DRAWN_SIZE / 2,
            animationName: place.path,
            animationDuration: `${place.seconds}s`,
            animationDirection: 'alternate',
            animationIterationCount: 'infinite',
            animationTimingFunction: 'ease-in-out',
            animationPlayState: moving ? 'running' : 'paused',
          }}
        >
          <View style={{ transform: [{ scale }] }}>
            <Svg width={DRAWN_SIZE} height={DRAWN_SIZE}>
              <Defs>
                <RadialGradient id={`${id}${index}`}>
                  {[1, 0.72, 0.34, 0.09, 0].map((strength, step) => (
                    <Stop
                      key={step}
                      offset={step / 4}
                      stopColor={glows[mood][index]}
                      stopOpacity={place.opacity * strength}
                    />
                  ))}
                </RadialGradient>
              </Defs>
              <Circle cx="50%" cy="50%" r="50%" fill={`url(#${id}${index})`} />
            </Svg>
          </View>
        </Animated.View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ ground: { overflow: 'hidden', backgroundColor: colors.ground } });
