import { Component, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout } from '../../lib/theme';
import { Button } from '../controls/Button';
import { Notice } from './Notice';
import { Footer } from '../layout/Screen';

type Props = { children: ReactNode; onReset: () => void };

/** Stands in for screens that failed to draw. What is stored is not touched. */
export class ErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  reset = (): void => {
    this.props.onReset();
    this.setState({ hasFailed: false });
  };

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <SafeAreaView edges={['bottom']} style={layout.column}>
        <Notice title="Something went wrong" detail="Your songs and settings are safe." />
        <Footer>
          <Button
            label="Back to the start"
            variant="filled"
            onPress={this.reset}
            style={layout.fill}
          />
        </Footer>
      </SafeAreaView>
    );
  }
}
