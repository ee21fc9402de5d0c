import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { EmptyState, Screen } from '@/components/ui';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title="Something went wrong"
          description="Your drafts and unsent messages are safe on this phone."
          action={{ label: 'Start again', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
