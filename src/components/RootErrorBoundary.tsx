import {Component, type ReactNode} from 'react';
import {ActionButton} from './ActionButton';
import {MessageView} from './MessageView';
import {ScreenLayout} from './ScreenLayout';
import {TitleHeader} from './TitleHeader';

type RootErrorBoundaryProps = {children: ReactNode};
type RootErrorBoundaryState = {hasError: boolean};

/** Replaces a crashed screen tree with a way back to the Deals list. */
export class RootErrorBoundary extends Component<
  RootErrorBoundaryProps,
  RootErrorBoundaryState
> {
  state = {hasError: false};

  static getDerivedStateFromError(): RootErrorBoundaryState {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScreenLayout
        header={<TitleHeader title="Perdoor" subtitle="Unexpected error" />}>
        <MessageView
          icon="alert-circle-outline"
          tone="loss"
          title="Something went wrong"
          message="Your saved deals are still on this phone.">
          <ActionButton
            label="Back to deals"
            onPress={() => this.setState({hasError: false})}
          />
        </MessageView>
      </ScreenLayout>
    );
  }
}
