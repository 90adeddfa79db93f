import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import {
  formatBreachDate,
  hasLeakedPasswords,
} from '../../domain/exposure/exposureLabels';

const BreachRow = ({breach}) => {
  const hasPasswords = hasLeakedPasswords(breach);
  const lines = [formatBreachDate(breach.date), breach.dataClasses.join(', ')];

  return (
    <ListRow
      icon={hasPasswords ? 'key-alert-outline' : 'database-alert-outline'}
      tone={hasPasswords ? 'high' : 'medium'}
      title={breach.name}
      titleBadge={hasPasswords && <Badge tone="high" label="Passwords" />}
      subtitle={lines.filter(Boolean).join('\n')}
    />
  );
};

export default BreachRow;
