import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';

import { ErrorState } from './error-state';

// A query usually finishes within a frame, and a spinner that flashes looks like a fault.
const SPINNER_DELAY_MS = 300;

interface QueryContentProps<T> {
  query: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}

/** Renders the loading and failure states of `query`, and `children` once it has data. */
export function QueryContent<T>({ query, children }: QueryContentProps<T>): ReactNode {
  const colors = useColors();

  if (query.data !== undefined) return children(query.data);
  if (query.isError) {
    return <ErrorState title="Couldn’t load this" message="Nothing was lost." onRetry={() => void query.refetch()} />;
  }
  return (
    <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.loading}>
      <ActivityIndicator aria-label="Loading" color={colors.foregroundMuted} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center', padding: SPACING.xl },
});
