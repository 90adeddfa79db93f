import {useState} from 'react';

import Footnote from '../../components/Footnote';
import RowGroup from '../../components/RowGroup';
import TextEditorSheet from '../../components/TextEditorSheet';
import {DATA_SOURCES} from '../../domain/settings/dataSources';
import {DEFAULT_SETTINGS} from '../../domain/settings/defaultSettings';
import {useServices} from '../../store/RuntimeProvider';
import DataSourceRow from './DataSourceRow';

/** The data sources. A row opens the editor of its address. */
const DataSourceList = ({settings}) => {
  const {saveSourceUrl} = useServices().settings;
  const [editedSource, setEditedSource] = useState(null);

  const renderEditor = ({sourceKey, title, exampleUrl, disclosure}) => {
    const defaultUrl = DEFAULT_SETTINGS[sourceKey];
    return (
      <TextEditorSheet
        title={title}
        label="Source address"
        hint="Leave it empty to turn this source off."
        placeholder={exampleUrl}
        initialText={settings[sourceKey]}
        suggestions={defaultUrl === '' ? null : [defaultUrl]}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSave={text => saveSourceUrl({sourceKey, text})}
        onClose={() => setEditedSource(null)}>
        <Footnote icon="cloud-upload-outline">{disclosure}</Footnote>
      </TextEditorSheet>
    );
  };

  return (
    <>
      <RowGroup>
        {DATA_SOURCES.map(source => (
          <DataSourceRow
            key={source.sourceKey}
            source={source}
            sourceUrl={settings[source.sourceKey]}
            onPress={() => setEditedSource(source)}
          />
        ))}
      </RowGroup>
      {editedSource && renderEditor(editedSource)}
    </>
  );
};

export default DataSourceList;
