import ActionBar from '../../components/ActionBar';
import ArticleRow from '../../components/ArticleRow';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';
import {inspectTag} from '../../domain/nfc/inspectTag';
import {useServices} from '../../store/RuntimeProvider';
import TagResult from './TagResult';
import {useTagReader} from './useTagReader';

const buildPrompt = usesSystemSheet => ({
  icon: 'cellphone-nfc',
  title: 'Hold tag near phone',
  message: usesSystemSheet
    ? 'Start a scan, then hold the top edge of your iPhone against the tag. Nothing opens until you say so.'
    : 'Rest it against the back of your phone. Nothing opens until you say so.',
});

const TagReader = () => {
  const {usesSystemSheet} = useServices().nfc;
  const {read, problem, isReading, startReading} = useTagReader();

  if (read) {
    return (
      <>
        <TagResult
          key={read.value.uid}
          tag={read.value}
          inspection={inspectTag(read.value)}
          saveError={read.saveError}
        />
        <ActionBar>
          <Button label="Scan another" onPress={startReading} />
        </ActionBar>
      </>
    );
  }

  return (
    <ScrollContent>
      <EmptyState
        {...(problem ?? buildPrompt(usesSystemSheet))}
        tone={problem ? 'medium' : 'primary'}>
        {(usesSystemSheet || !isReading) && (
          <Button
            label={problem ? 'Try again' : 'Scan a tag'}
            isLoading={isReading}
            onPress={startReading}
          />
        )}
      </EmptyState>
      <RowGroup>
        <ArticleRow articleId="nfc_tags" />
      </RowGroup>
    </ScrollContent>
  );
};

export default TagReader;
