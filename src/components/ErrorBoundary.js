import { Component } from 'react';
import { i18n } from '../i18n/index.js';
import { Stack } from './Layout.js';
import { EmptyState } from './States.js';

export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.failed) return this.props.children;
    const action = { title: i18n.t('common.retry'), icon: 'refresh', onPress: () => this.setState({ failed: false }) };
    return (
      <Stack grow justify="center">
        <EmptyState
          icon="construct-outline"
          tone="orange"
          title={i18n.t('failure.crashTitle')}
          hint={i18n.t('failure.crashHint')}
          action={action}
        />
      </Stack>
    );
  }
}
