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

const LAYERS = [
  { x: 0.08, y: 0.02, opacity: MAX_GLOW_OPACITY, seconds: 17, path: drift(70, 50) },
  { x: 1, y: 0.88, opacity: 0.34, seconds: 23, path: drift(-60, -80) },
];

// Drawn small and scaled up: a gradient loses nothing, and its bitmap stays small.
const DRAWN_SIZE = 200;

const STOP_OPACITIES = [1, 0.72, 0.34, 0.09, 0];

interface GlowGradientProps {
  color: string;
  opacity: number;
  scale: number;
}

const GlowGradient = memo(function GlowGradient({ color, opacity, scale }: GlowGradientProps) {
  const gradientId = useId();
  return (
    <View style={{ transform: [{ scale }] }}>
      <Svg width={DRAWN_SIZE} height={DRAWN_SIZE}>
        <Defs>
          <RadialGradient id={gradientId}>
            {STOP_OPACITIES.map((stopOpacity, index) => (
              <Stop
                key={index}
                offset={index / (STOP_OPACITIES.length - 1)}
                stopColor={color}
                stopOpacity={opacity * stopOpacity}
              />
            ))}
          </RadialGradient>
        </Defs>
        <Circle cx="50%" cy="50%" r="50%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

export interface GlowsProps {
  mood: Mood;
  moving?: boolean;
}

/** The background: two soft glows that drift. */
export const Glows = memo(function Glows({ mood, moving }: GlowsProps) {
  const { width, height } = useWindowDimensions();
  const scale = (Math.max(width, height) * 0.95) / DRAWN_SIZE;
  return (
    <View aria-hidden style={[layout.overlay, styles.ground]}>
      {LAYERS.map((layer, index) => (
        <Animated.View
          key={index}
          style={{
            position: 'absolute',
            left: layer.x * width - DRAWN_SIZE / 2,
            top: layer.y * height - DRAWN_SIZE / 2,
            animationName: layer.path,
            animationDuration: `${layer.seconds}s`,
            animationDirection: 'alternate',
            animationIterationCount: 'infinite',
            animationTimingFunction: 'ease-in-out',
            animationPlayState: moving ? 'running' : 'paused',
          }}
        >
          <GlowGradient color={glows[mood][index]!} opacity={layer.opacity} scale={scale} />
        </Animated.View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ ground: { overflow: 'hidden', backgroundColor: colors.ground } });
