import { Component } from 'react';
import { CrashScreen } from './CrashScreen';

/** Where a screen fails, the emergency calls take its place. */
export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch() {
    this.props.onCrash?.();
  }

  retry = () => this.setState({ crashed: false });

  render() {
    return this.state.crashed ? <CrashScreen onRetry={this.retry} /> : this.props.children;
  }
}
