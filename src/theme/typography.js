import {Platform} from 'react-native';

export const TEXT_VARIANTS = {
  headline: {fontSize: 24, lineHeight: 30, fontWeight: '500'},
  title: {fontSize: 20, lineHeight: 26, fontWeight: '500'},
  body: {fontSize: 15, lineHeight: 21},
  bodyStrong: {fontSize: 15, lineHeight: 21, fontWeight: '500'},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '500'},
  secondary: {fontSize: 13, lineHeight: 18},
  secondaryStrong: {fontSize: 13, lineHeight: 18, fontWeight: '500'},
  caption: {fontSize: 12, lineHeight: 16},
  captionStrong: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
};

export const MONOSPACE_STYLE = {
  fontFamily: Platform.OS === 'android' ? 'monospace' : 'Menlo',
  letterSpacing: -0.5,
};
