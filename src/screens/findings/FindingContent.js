import {useNavigation} from '@react-navigation/native';

import AppText from '../../components/AppText';
import ArticleRow from '../../components/ArticleRow';
import DetailRow from '../../components/DetailRow';
import HeaderChips from '../../components/HeaderChips';
import HeaderExtension from '../../components/HeaderExtension';
import ListRow from '../../components/ListRow';
import NumberedSteps from '../../components/NumberedSteps';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import {describeFindingStatus} from '../../domain/findings/findingStatus';
import {SEVERITY_LABELS} from '../../domain/findings/severity';
import {splitFixSteps} from '../../domain/library/articleText';
import {formatDateTime} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';
import {getFindingSourceLink} from '../../navigation/findingRoutes';
import {useGetArticleQuery} from '../../store/libraryQueries';

const STATUS_ICONS = {resolved: 'check', ignored: 'eye-off-outline'};

const buildChips = finding => [
  {icon: 'alert', label: `${SEVERITY_LABELS[finding.severity]} severity`},
  finding.status === 'open'
    ? {icon: 'gauge', label: `Costs ${finding.penalty} points`}
    : {
        icon: STATUS_ICONS[finding.status],
        label: describeFindingStatus(finding),
      },
];

const FindingContent = ({finding}) => {
  const navigation = useNavigation();
  const now = useNow();
  const {data: article} = useGetArticleQuery(finding.articleId);
  const {icon, label, route} = getFindingSourceLink(finding);

  return (
    <ScrollContent>
      <HeaderExtension>
        <AppText role="heading" variant="headline" color="onHeader">
          {finding.title}
        </AppText>
        <AppText color="onHeaderMuted">{finding.detail}</AppText>
        <HeaderChips chips={buildChips(finding)} />
      </HeaderExtension>
      <SectionHeader title="Evidence" />
      <RowGroup>
        {finding.evidence.rows.map((row, index) => (
          <DetailRow key={index} {...row} />
        ))}
        <DetailRow
          label="First found"
          value={formatDateTime(finding.createdAt, now)}
        />
        <DetailRow
          label="Last confirmed"
          value={formatDateTime(finding.lastSeenAt, now)}
        />
      </RowGroup>
      <SectionHeader title="How to fix it" />
      {article && <NumberedSteps steps={splitFixSteps(article)} />}
      <RowGroup>
        <ListRow
          icon={icon}
          title={label}
          hasChevron
          onPress={() =>
            navigation.navigate(route.name, route.params, {pop: true})
          }
        />
        <ArticleRow articleId={finding.articleId} />
      </RowGroup>
    </ScrollContent>
  );
};

export default FindingContent;
