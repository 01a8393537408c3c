import { Component } from 'react';
import { reportCrash, restartApp } from '../device/crashes';
import EmptyState from './EmptyState';

/** Keeps one broken screen from taking the app down, and with it the queue and the tracking. */
export default class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  render() {
    const { frame: Frame, children } = this.props;
    if (!this.state.crashed) return children;
    return (
      <Frame>
        <EmptyState
          icon="construct-outline"
          title="This screen could not open"
          message="Nothing that you saved is lost. Check your connection and reload."
          action={{ title: 'Reload', onPress: restartApp }}
        />
      </Frame>
    );
  }
}
