import { Component, type ReactNode } from 'react';

import { colors } from '@/constants/theme';

import { StatusScreen } from './StatusScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** After a render error, offers to mount `children` again from their initial state. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <StatusScreen
        icon="alert-triangle"
        iconColor={colors.danger}
        title="Something went wrong"
        description="This screen could not be shown. Your saved cards are not affected."
        buttons={[
          {
            label: 'Back to dashboard',
            variant: 'primary',
            onPress: () => this.setState({ hasError: false }),
          },
        ]}
      />
    );
  }
}
