import { Component, type ReactNode } from 'react';
import { dropSheet } from '../src/components/overlays/overlays';
import { ErrorScreen } from './screens/ErrorScreen';

interface State {
  caught: { error: unknown } | null;
}

/** Shows a failure to launch or to draw. Trying again starts the app afresh, on the list. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { caught: null };

  static getDerivedStateFromError = (error: unknown): State => ({ caught: { error } });

  private restart = () => {
    dropSheet();
    this.setState({ caught: null });
  };

  override render() {
    const { caught } = this.state;
    return caught ? (
      <ErrorScreen error={caught.error} onRestart={this.restart} />
    ) : (
      this.props.children
    );
  }
}
