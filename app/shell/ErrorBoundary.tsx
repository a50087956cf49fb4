import { Component, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { MascotMessage } from '@/components/mascot/MascotMessage';
import { Screen, Scroll } from '@/components/Screen';

interface State {
  failed: boolean;
}

/** The store lives above this boundary, so starting over from Home loses nothing. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen>
        <Scroll>
          <MascotMessage
            alone
            pose="think"
            title="Something went wrong"
            hint="Your progress is safe."
          >
            <Button label="Back to Home" onPress={() => this.setState({ failed: false })} />
          </MascotMessage>
        </Scroll>
      </Screen>
    );
  }
}
