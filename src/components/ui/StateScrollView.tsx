import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** Centers an empty or error state in the remaining space, and scrolls when it does not fit. */
export function StateScrollView(scrollViewProps: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      {...scrollViewProps}
    />
  );
}
