import {useState} from 'react';

import AppHeader from '../../components/AppHeader';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import {searchPackages} from '../../domain/settings/licenses';

const LicensesScreen = ({navigation}) => {
  const [query, setQuery] = useState('');

  const renderRow = ({id, name, version, license}) => (
    <ListRow
      title={name}
      subtitle={`${version} · ${license}`}
      hasChevron
      onPress={() => navigation.navigate('License', {packageId: id})}
    />
  );

  return (
    <Screen>
      <AppHeader title="Licences">
        <SearchField
          label="Search licences"
          value={query}
          onChangeText={setQuery}
        />
      </AppHeader>
      <CardList
        items={searchPackages(query)}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="text-box-search-outline"
            tone="neutral"
            title="No matching software"
            message="Try part of a name, or a licence such as “MIT”."
          />
        }
      />
    </Screen>
  );
};

export default LicensesScreen;
