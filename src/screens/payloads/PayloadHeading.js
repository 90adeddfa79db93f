import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';

const MAX_HEADLINE_LENGTH = 28;
// At a larger scale even a short host wraps, and "example.co" + "m" misleads.
const MAX_FONT_SCALE = 1.25;

/** Shows a `describePayload` result. Subdomains are muted, since a site's owner can choose any. */
const PayloadHeading = ({heading: {label, caption = label, title, domain}}) => {
  const variant = title.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline';
  const domainIndex = domain ? Math.max(0, title.lastIndexOf(domain)) : 0;

  return (
    <View>
      <AppText variant="secondary" color="textMuted">
        {caption}
      </AppText>
      <AppText
        role="heading"
        variant={variant}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {domainIndex > 0 && (
          <AppText variant={variant} color="textMuted" style={styles.subdomain}>
            {title.slice(0, domainIndex)}
          </AppText>
        )}
        {title.slice(domainIndex)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({subdomain: {fontWeight: '400'}});

export default PayloadHeading;
