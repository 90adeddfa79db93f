import {useState} from 'react';

import AppHeader from '../../components/AppHeader';
import HeaderTabs from '../../components/HeaderTabs';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {EXPOSURE_TARGETS} from '../../domain/exposure/exposureTargets';
import {useGetSettingsQuery} from '../../store/systemQueries';
import ExposureDisclosure from './ExposureDisclosure';
import ExposureForm from './ExposureForm';

const TAB_OPTIONS = [
  {value: 'email', label: 'E-mail'},
  {value: 'password', label: 'Password'},
];

const ExposureScreen = ({navigation}) => {
  const settingsQuery = useGetSettingsQuery();
  const [targetKind, setTargetKind] = useState('email');
  // Component state only: the password must not enter the store.
  const [inputs, setInputs] = useState({email: '', password: ''});

  const historyAction = {
    icon: 'history',
    label: 'Past checks',
    onPress: () => navigation.navigate('ExposureHistory'),
  };

  const renderContent = settings => {
    const sourceUrl = settings[EXPOSURE_TARGETS[targetKind].sourceKey];
    return (
      <ScrollContent>
        <ExposureForm
          key={targetKind}
          targetKind={targetKind}
          sourceUrl={sourceUrl}
          input={inputs[targetKind]}
          onChangeInput={input =>
            setInputs(current => ({...current, [targetKind]: input}))
          }
        />
        <ExposureDisclosure targetKind={targetKind} sourceUrl={sourceUrl} />
      </ScrollContent>
    );
  };

  return (
    <Screen>
      <AppHeader
        title="Exposure Check"
        actions={[historyAction]}
        tabs={
          <HeaderTabs
            options={TAB_OPTIONS}
            value={targetKind}
            onChange={setTargetKind}
          />
        }
      />
      <QueryView query={settingsQuery}>{renderContent}</QueryView>
    </Screen>
  );
};

export default ExposureScreen;
