import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStillness } from '@/providers/motion';
import { colors, layout, radius, space } from '@/theme';

import { ActionButton, type ActionButtonProps, ButtonRow } from './ActionButton';
import { RISE } from './entrances';
import { Txt } from './Txt';

export interface DialogFrameProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The window that a dialog sits in. Android's back button and Escape close it. */
export function DialogFrame({ label, onClose, children }: DialogFrameProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} style={styles.scrim}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

export interface DialogProps {
  title: string;
  buttons: ActionButtonProps[];
  children: ReactNode;
}

export function Dialog({ title, buttons, children }: DialogProps) {
  const isStill = useStillness();
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + space.lg, marginBottom: insets.bottom + space.lg };
  return (
    <Animated.View style={[layout.frosted, styles.dialog, margins, !isStill && RISE]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.body}
      >
        <Txt kind="heading" role="heading">
          {title}
        </Txt>
        {children}
      </ScrollView>
      <View style={styles.buttons}>
        <ButtonRow>
          {buttons.map((button) => (
            <ActionButton key={button.label} {...button} />
          ))}
        </ButtonRow>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', paddingHorizontal: space.lg, backgroundColor: colors.scrim },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.raised,
  },
  body: { gap: space.md, padding: space.xl },
  buttons: { padding: space.xl, paddingTop: space.xs },
});
