import {Component} from 'react';

/** Renders `renderFallback({error, retry})` after a descendant throws while rendering. */
class ErrorBoundary extends Component {
  state = {error: null};

  static getDerivedStateFromError(error) {
    return {error};
  }

  render() {
    const {error} = this.state;
    const {renderFallback, children} = this.props;
    return error
      ? renderFallback({error, retry: () => this.setState({error: null})})
      : children;
  }
}

export default ErrorBoundary;
