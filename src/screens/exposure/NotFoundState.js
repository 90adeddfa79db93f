import {useNavigation} from '@react-navigation/native';

import EmptyState from '../../components/EmptyState';

const NO_LEAK = {
  icon: 'shield-check-outline',
  tone: 'pass',
  title: 'No known leak',
};

const STATES = {
  email: {
    ...NO_LEAK,
    message:
      'Many breaches come to light years later, so check again now and then.',
  },
  password: {
    ...NO_LEAK,
    message:
      'That doesn’t make it strong. Keep it long, and use it for one account only.',
  },
  commonPassword: {
    icon: 'key-alert-outline',
    tone: 'high',
    title: 'It’s still easy to guess',
    message:
      'It is on the list of common passwords that Picket keeps on this phone. Choose another.',
  },
};

const NotFoundState = ({targetKind, isCommon}) => {
  const navigation = useNavigation();

  return (
    <EmptyState
      {...STATES[isCommon ? 'commonPassword' : targetKind]}
      actionLabel="Check another"
      onAction={() => navigation.popTo('Exposure')}
    />
  );
};

export default NotFoundState;
