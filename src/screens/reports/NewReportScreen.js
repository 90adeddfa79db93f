import ActionBar from '../../components/ActionBar';
import AppHeader from '../../components/AppHeader';
import Button from '../../components/Button';
import Footnote from '../../components/Footnote';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {
  NETWORK_SECTION_IDS,
  PERSONAL_SECTION_IDS,
} from '../../domain/reports/reportSections';
import {useNow} from '../../hooks/useNow';
import {useCommand} from '../../store/useCommand';
import {PRINT_THEME} from '../../theme/printTheme';
import GenerationProgress from './GenerationProgress';
import NetworkField from './NetworkField';
import RangeField from './RangeField';
import SectionChoices from './SectionChoices';
import {useReportForm} from './useReportForm';

const NewReportScreen = ({navigation}) => {
  const now = useNow();
  const {options, ...form} = useReportForm(now);

  const [generateReport, isGenerating] = useCommand(async ({reports}) => {
    const report = await reports.generateReport(options, PRINT_THEME);
    // If the user has left meanwhile, the report waits in the list.
    if (report && navigation.isFocused()) {
      navigation.goBack();
      await reports.shareReport(report.id);
    }
  });

  return (
    <Screen>
      <AppHeader title="New report" />
      {isGenerating ? (
        <GenerationProgress />
      ) : (
        <>
          <ScrollContent>
            <NetworkField
              networkId={options.networkId}
              now={now}
              onChange={form.setNetworkId}
            />
            <RangeField
              range={options}
              dayCount={form.dayCount}
              now={now}
              onChangeDayCount={form.setDayCount}
              onChangeRange={form.setCustomRange}
            />
            <SectionChoices
              title="Network results"
              sectionIds={NETWORK_SECTION_IDS}
              selectedIds={options.sections}
              onChange={form.setSections}
            />
            <SectionChoices
              title="Your own results"
              sectionIds={PERSONAL_SECTION_IDS}
              selectedIds={options.sections}
              onChange={form.setSections}
            />
            <Footnote>
              Every report starts with the grade and a summary, and ends with
              what was not checked.
            </Footnote>
          </ScrollContent>
          <ActionBar>
            <Button
              icon="share-variant-outline"
              label="Generate and share"
              onPress={generateReport}
            />
          </ActionBar>
        </>
      )}
    </Screen>
  );
};

export default NewReportScreen;
