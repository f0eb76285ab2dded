import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorState } from '@/components/primitives/status-views';

import { useBottomInset } from './bottom-dock';

/** Centres a loading, empty or error state above the dock, and scrolls when the state is taller. */
export function StatusScreen({ children }: Readonly<PropsWithChildren>): ReactNode {
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: useBottomInset() }]}>
      {children}
    </ScrollView>
  );
}

export function ErrorScreen({ onRetry }: Readonly<{ onRetry: () => void }>): ReactNode {
  return (
    <StatusScreen>
      <ErrorState onRetry={onRetry} />
    </StatusScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
