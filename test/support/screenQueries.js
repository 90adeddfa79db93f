import {screen} from '@testing-library/react-native';

export const getListedMacAddresses = () =>
  screen
    .getAllByText(/^([0-9a-f]{2}:){5}[0-9a-f]{2}$/)
    .map(element => element.props.children);

export const getHeading = name => screen.getByRole('heading', {name});
