import EmptyState from '../../components/EmptyState';
import ObstacleState from '../../components/ObstacleState';

/** Explains an empty host list. `obstacle` is what ended the latest sweep early, if anything. */
const NoHostsState = ({inventory, obstacle, onStart}) => {
  if (inventory.hosts.length > 0) {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title="No matching devices"
        message="Try part of a name, an address, a maker or a port number."
      />
    );
  }
  if (inventory.progress !== null) {
    return (
      <EmptyState
        icon="radar"
        title="Looking for devices"
        message="They appear here as they answer."
      />
    );
  }
  if (obstacle !== null) {
    return <ObstacleState obstacle={obstacle} />;
  }
  return (
    <EmptyState
      icon="lan"
      title="See what’s on this network"
      message="Picket lists every device it can find, names it, and flags the ones with risky open ports. It takes a few seconds."
      actionLabel="Start sweep"
      onAction={onStart}
    />
  );
};

export default NoHostsState;
