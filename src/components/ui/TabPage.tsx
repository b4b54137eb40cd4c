import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors } from '@/theme';

import { pageStyles } from './page-styles';

interface TabPageProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<void>;
  children: ReactNode;
}

export function TabPage({ onRefresh, children }: TabPageProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useScrollToTop(scrollRef);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
  return (
    <SafeAreaView edges={['top']} style={pageStyles.page}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageStyles.content}
        refreshControl={refreshControl}
      >
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}
