import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { outOfReach } from '@/components/ui/out-of-reach';
import { Snackbar } from '@/components/ui/Snackbar';
import { usePrompts } from '@/providers/prompts';
import { layout } from '@/theme';

import { DialogQueue } from './DialogQueue';

/** Lays notices, sheets and dialogs over the screens, in that order. */
export function Overlays({ children }: { children: ReactNode }) {
  const sheetOpen = useStore(usePrompts().state, (state) => state.sheetOpen);
  return (
    <BottomSheetModalProvider>
      <View collapsable={false} style={layout.fill} {...outOfReach(sheetOpen)}>
        {children}
        <Snackbar />
      </View>
      <DialogQueue />
    </BottomSheetModalProvider>
  );
}
