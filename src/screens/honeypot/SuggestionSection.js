import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {getUnusedSuggestions} from '../../domain/honeypot/decoyPorts';
import {MAX_PORT, MIN_PORT} from '../../domain/honeypot/honeypotLimits';

const SuggestionSection = ({decoys, onAdd, onAddOther}) => {
  const suggestions = getUnusedSuggestions(decoys);
  if (suggestions.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader
        title={decoys.length === 0 ? 'Choose your first decoy' : 'Suggested'}
      />
      <RowGroup>
        {suggestions.map(({port, icon, name}) => (
          <ListRow
            key={port}
            icon={icon}
            title={`Port ${port}`}
            subtitle={name}
            aria-label={`Add Port ${port} ${name}`}
            trailing={
              <Icon name="plus-circle-outline" size={24} color="primary" />
            }
            onPress={() => onAdd(port)}
          />
        ))}
        <ListRow
          icon="dialpad"
          title="Another port"
          subtitle={`From ${MIN_PORT} to ${MAX_PORT}`}
          hasChevron
          onPress={onAddOther}
        />
      </RowGroup>
    </>
  );
};

export default SuggestionSection;
