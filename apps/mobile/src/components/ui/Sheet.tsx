import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStillness } from '@/providers/motion';
import { usePrompts } from '@/providers/prompts';
import { colors, COLUMN_WIDTH, duration, layout, radius, space } from '@/theme';

import { outOfReach } from './out-of-reach';
import { RoundButton } from './RoundButton';
import { Txt } from './Txt';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

// The library labels its parts as controls, which hides the sheet's content from screen readers.
const UNLABELLED = { accessible: false, accessibilityRole: null, accessibilityLabel: null } as const;
const TIMING = { duration: duration.normal };

const Scrim = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop {...props} {...UNLABELLED} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.65} />
);

const Surface = ({ style }: BottomSheetBackgroundProps) => <View style={[style, styles.surface]} />;

function Content({ title, subtitle, onClose, children }: SheetProps) {
  // The content outlives its owner while it slides away, and must not take a second tap then.
  const isOpen = useStore(usePrompts().state, (state) => state.sheetOpen);
  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      {...outOfReach(!isOpen)}
      style={[layout.column, styles.content, !isOpen && styles.closing]}
    >
      <View style={styles.handle} />
      <View style={layout.row}>
        <View style={layout.fill}>
          <Txt kind="heading" role="heading">
            {title}
          </Txt>
          {subtitle && <Txt>{subtitle}</Txt>}
        </View>
        <RoundButton label="Close" glyph="x" onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet(props: SheetProps) {
  const { onClose } = props;
  const sheet = useRef<BottomSheetModal>(null);
  const { state } = usePrompts();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isStill = useStillness();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - COLUMN_WIDTH) / 2);

  useEffect(() => {
    state.setState({ sheetOpen: true });
    sheet.current?.present();
    return () => state.setState({ sheetOpen: false });
  }, [state]);

  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={sheet}
      {...UNLABELLED}
      // Also called once an unmounted sheet has slid away, by when its owner may have opened another.
      onDismiss={() => sheet.current && onClose()}
      style={{ marginHorizontal }}
      topInset={insets.top + space.xxl}
      backdropComponent={Scrim}
      backgroundComponent={Surface}
      handleComponent={null}
      animationConfigs={TIMING}
      overrideReduceMotion={isStill ? ReduceMotion.Always : ReduceMotion.Never}
    >
      <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <Content {...props} />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  surface: {
    backgroundColor: colors.raised,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  content: { gap: space.lg, paddingTop: space.sm, paddingBottom: space.xxl },
  closing: { pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    marginBottom: -space.sm,
    backgroundColor: colors.frostStrong,
  },
});
