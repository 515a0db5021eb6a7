import { type ErrorBoundaryProps, router } from 'expo-router';

import { ActionButton } from '@/components/ui/ActionButton';
import { Blank } from '@/components/ui/Blank';
import { Txt } from '@/components/ui/Txt';
import { colors } from '@/theme';

import { PageGround, PageScroll } from './Page';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <PageGround>
      <PageScroll>
        <Blank
          glyph="triangle-alert"
          color={colors.danger}
          title="Something went wrong"
          detail="What you have saved is safe, and a running timer keeps running."
        >
          <ActionButton label="Try again" onPress={retry} />
          <Txt kind="caption" centred selectable>
            {error.message}
          </Txt>
        </Blank>
      </PageScroll>
    </PageGround>
  );
}

export function UnknownLinkScreen() {
  return (
    <PageGround>
      <PageScroll>
        <Blank glyph="search" title="That link leads nowhere" detail="Nothing was changed.">
          <ActionButton label="Go to Timeline" onPress={() => router.dismissTo('/')} />
        </Blank>
      </PageScroll>
    </PageGround>
  );
}
