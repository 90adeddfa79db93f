import EmptyState from '../../components/EmptyState';

const describeEmptyList = ({session, view, query}) => {
  if (query !== '') {
    return {
      icon: 'magnify',
      tone: 'neutral',
      title: 'No matching connections',
      message: 'Try part of a site or app name, an address or a port.',
    };
  }
  if (view === 'flagged' && session.connectionCount > 0) {
    return {
      icon: 'check',
      tone: 'pass',
      title: 'Nothing flagged',
      message: session.isBaseline
        ? 'No unusual port or sudden burst. New destinations are flagged from your next session on.'
        : 'No new destination, unusual port or sudden burst.',
    };
  }
  if (session.state === 'running') {
    return {
      icon: 'swap-vertical',
      title: 'Waiting for connections',
      message:
        'Open a site or an app, then come back. Picket keeps listing while you’re away.',
    };
  }
  return {
    icon: 'swap-vertical',
    tone: 'neutral',
    title: 'No connections',
    message: 'Start a session, then open a site or an app while it runs.',
  };
};

const NoConnectionsState = props => (
  <EmptyState {...describeEmptyList(props)} />
);

export default NoConnectionsState;
