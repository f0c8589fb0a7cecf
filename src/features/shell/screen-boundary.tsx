import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { problemOf, type Problem } from '../../domain/refusal';
import { Screen } from '../../ui/screen';
import { goBack } from '../../views/go-back';
import { FailureScreen } from './failure-screen';

interface State {
  readonly problem: Problem | null;
}

/** A screen that fails to render shows a way back. The stores and the other screens live on. */
export class ScreenBoundary extends Component<PropsWithChildren, State> {
  override state: State = { problem: null };

  static getDerivedStateFromError(error: unknown): State {
    return { problem: problemOf(error, 'This screen could not be shown') };
  }

  private readonly leave = (): void => {
    goBack();
    this.setState({ problem: null });
  };

  override render(): ReactNode {
    const { problem } = this.state;
    if (!problem) return this.props.children;
    return (
      <Screen title="Your edits are safe" onBack={this.leave}>
        <FailureScreen problem={problem} wayOut="Go back" onPress={this.leave} />
      </Screen>
    );
  }
}
