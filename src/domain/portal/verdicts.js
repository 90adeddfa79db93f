/** The wording of each verdict. `label` fits a list row or a tool card. */
export const VERDICTS = {
  no_portal: {
    tone: 'pass',
    icon: 'check-circle-outline',
    label: 'No portal',
    headline: 'No portal',
  },
  unknown: {
    tone: 'neutral',
    icon: 'help-circle-outline',
    label: 'Couldn’t tell',
    headline: 'Couldn’t tell',
  },
  incomplete: {
    tone: 'medium',
    icon: 'progress-question',
    label: 'Page not reached',
    headline: 'Couldn’t reach the page',
    advice: 'The sign-in page wasn’t checked.',
  },
  encrypted: {
    tone: 'pass',
    icon: 'lock-check-outline',
    label: 'Encrypted sign-in',
    headline: 'Sign-in is encrypted',
    advice: 'Check that you expect this site.',
  },
  caution: {
    tone: 'medium',
    icon: 'alert-outline',
    label: 'Sign in with care',
    headline: 'Sign in with care',
    advice: 'Type nothing private into it.',
  },
  unsafe: {
    tone: 'high',
    icon: 'alert-octagon-outline',
    label: 'Unsafe sign-in',
    headline: 'Don’t sign in here',
    advice: 'Others may see what you type.',
  },
};

/** Returns the advice for a stored `check`, or null. A typed address can be any site, so it proves no portal. */
export const describeAdvice = ({verdict, trace}) => {
  const {advice} = VERDICTS[verdict];
  const origin =
    trace.source === 'typed' ? 'You typed this address.' : 'Portal found.';
  return advice ? `${origin} ${advice}` : null;
};
