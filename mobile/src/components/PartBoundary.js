import { Component } from 'react';

/** Keeps the failure of one part from the rest of its screen, and shows `fallback` in its place. */
export class PartBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  componentDidCatch() {
    this.props.onFail?.();
  }

  render() {
    return this.state.failed ? this.props.fallback : this.props.children;
  }
}
