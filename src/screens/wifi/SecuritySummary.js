import {useNavigation} from '@react-navigation/native';

import Notice from '../../components/Notice';
import {describeSecurity} from '../../domain/wifi/describeSecurity';

/** A profile in plain words. A weakness opens its library article. */
const SecuritySummary = ({profile, isSuspect = false}) => {
  const navigation = useNavigation();
  const {articleId, ...verdict} = describeSecurity(profile);
  // Encryption is no protection from whoever runs the access point.
  const isMisleading = isSuspect && verdict.tone === 'pass';
  const openArticle = id => navigation.navigate('Article', {articleId: id});

  return (
    <>
      {!isMisleading && (
        <Notice
          {...verdict}
          onPress={articleId && (() => openArticle(articleId))}
        />
      )}
      {profile.wps && (
        <Notice
          tone="low"
          icon="dialpad"
          title="WPS is switched on"
          message="Its short PIN can give away the password."
          onPress={() => openArticle('wifi_wps')}
        />
      )}
    </>
  );
};

export default SecuritySummary;
