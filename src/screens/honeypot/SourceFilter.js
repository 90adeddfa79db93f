import {useState} from 'react';

import FilterChips from '../../components/FilterChips';
import {
  getSourceKey,
  getSourceName,
} from '../../domain/honeypot/honeypotSources';
import {escapeUntrustedText} from '../../domain/text/untrustedText';

const MAX_LABEL_LENGTH = 24;

const SourceFilter = ({sources, sourceKey, onChange}) => {
  // The source that the log opened with comes first, so that its chip is in view.
  const [initialKey] = useState(sourceKey);
  const options = sources.map(source => ({
    value: getSourceKey(source),
    label: escapeUntrustedText(getSourceName(source), MAX_LABEL_LENGTH),
  }));

  return (
    <FilterChips
      label="Device"
      options={[
        {value: null, label: 'All'},
        ...options.filter(({value}) => value === initialKey),
        ...options.filter(({value}) => value !== initialKey),
      ]}
      value={sourceKey}
      onChange={onChange}
    />
  );
};

export default SourceFilter;
