import { Component, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';

/** Replaces a crashed screen. Restarting remounts the navigator and keeps the session. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <SafeAreaView style={styles.screen}>
        <ScrollContent>
          <EmptyState
            icon="triangle-alert"
            title="Something went wrong"
            message="Likeness couldn’t show that screen. Your people and history are safe."
          >
            <Button
              label="Start again"
              icon="rotate-cw"
              onPress={() => this.setState({ hasError: false })}
            />
          </EmptyState>
        </ScrollContent>
      </SafeAreaView>
    );
  }
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
