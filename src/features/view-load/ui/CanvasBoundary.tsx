import { Component, type ReactNode } from 'react';

type Props = { renderFallback: (retry: () => void) => ReactNode; children: ReactNode };

/** Keeps the rest of the viewer usable when the device provides no working GL context. */
export class CanvasBoundary extends Component<Props, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasFailed: false }));
  }
}
