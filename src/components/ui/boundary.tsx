import { Component, type ReactNode } from 'react';

import { FailureBanner } from './banner';

/** Keeps a part that fails to draw from taking down the page. */
export class Boundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <FailureBanner failure={{ key: 'common.loadFailed' }} onRetry={() => this.setState({ failed: false })} />;
  }
}
