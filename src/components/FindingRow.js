import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

import {describeFindingStatus} from '../domain/findings/findingStatus';
import {SEVERITY_LABELS} from '../domain/findings/severity';
import {getFindingRoute} from '../navigation/findingRoutes';
import {getArticleIcon} from '../assets/articles/index';
import Badge from './Badge';
import ListRow from './ListRow';

const FindingRow = ({finding}) => {
  const navigation = useNavigation();
  const {name, params} = getFindingRoute(finding);
  const isOpen = finding.status === 'open';
  const description = isOpen ? finding.summary : describeFindingStatus(finding);

  return (
    <ListRow
      icon={getArticleIcon(finding.articleId)}
      tone={isOpen ? finding.severity : 'neutral'}
      title={finding.title}
      subtitle={`${SEVERITY_LABELS[finding.severity]} · ${description}`}
      trailing={
        isOpen &&
        finding.penalty > 0 && (
          <Badge tone={finding.severity} label={`−${finding.penalty}`} />
        )
      }
      onPress={() => navigation.navigate(name, params)}
    />
  );
};

export default memo(FindingRow);
