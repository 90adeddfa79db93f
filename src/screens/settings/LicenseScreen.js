import {View} from 'react-native';

import AppHeader from '../../components/AppHeader';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import HeaderExtension from '../../components/HeaderExtension';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {getPackageLicense} from '../../domain/settings/licenses';

const LicenseScreen = ({route}) => {
  const {name, version, license, paragraphs} = getPackageLicense(
    route.params.packageId,
  );

  return (
    <Screen>
      <AppHeader title="Licence" />
      <ScrollContent>
        <HeaderExtension>
          <View>
            <AppText role="heading" variant="headline" color="onHeader">
              {name}
            </AppText>
            <AppText color="onHeaderMuted">
              {version} · {license}
            </AppText>
          </View>
        </HeaderExtension>
        <Card>
          {paragraphs.map((paragraph, index) => (
            <AppText key={index} selectable variant="secondary">
              {paragraph}
            </AppText>
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
};

export default LicenseScreen;
