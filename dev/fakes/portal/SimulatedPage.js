import {ScrollView, StyleSheet, Text} from 'react-native';

import {walkHtml} from '../../../src/domain/portal/walkHtml';

const listBlocks = html => {
  const blocks = [];
  walkHtml(html, {
    onOpenTag: (tagName, {placeholder}) => {
      if (tagName === 'input') {
        blocks.push({tagName, text: placeholder});
      }
    },
    onText: (text, tagName) => blocks.push({tagName, text}),
  });
  return blocks.filter(({tagName}) => tagName !== 'style');
};

/** Draws the text, fields and buttons of `html` in place of a web view. */
const SimulatedPage = ({html}) => (
  <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
    {listBlocks(html).map(({tagName, text}, index) => (
      <Text key={index} style={[styles.text, styles[tagName]]}>
        {text}
      </Text>
    ))}
  </ScrollView>
);

// The colours belong to the simulated page, so they ignore the app's theme.
const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 14,
    padding: 28,
    backgroundColor: '#FBF6EE',
  },
  text: {fontSize: 15, color: '#3B2A1E', textAlign: 'center'},
  h1: {fontSize: 28, fontWeight: '700'},
  input: {
    padding: 12,
    borderWidth: 1,
    borderColor: '#C9B8A6',
    color: '#6F5E50',
    backgroundColor: '#FFFFFF',
    textAlign: 'left',
  },
  button: {padding: 14, color: '#FFFFFF', backgroundColor: '#6B4226'},
});

export default SimulatedPage;
