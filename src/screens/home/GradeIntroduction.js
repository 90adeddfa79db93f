import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {GRADE_CHECKS} from '../../domain/grade/gradeChecks';
import {SPACING} from '../../theme/metrics';

/** The first-run welcome, shown until a grade exists. */
const GradeIntroduction = () => (
  <>
    <Card style={{gap: SPACING.xs}}>
      <AppText variant="bodyStrong">Welcome to Picket</AppText>
      <AppText variant="secondary" color="textMuted">
        It grades your phone and your Wi-Fi, and warns you when another network
        imitates one you trust.
      </AppText>
    </Card>
    <SectionHeader title="What the grade checks" />
    <RowGroup>
      {Object.values(GRADE_CHECKS).map(({icon, name, description}) => (
        <ListRow key={name} icon={icon} title={name} subtitle={description} />
      ))}
    </RowGroup>
  </>
);

export default GradeIntroduction;
