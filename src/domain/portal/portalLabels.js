const FAILURE_LABELS = {
  dns_failed: 'Name not found',
  connect_failed: 'Couldn’t connect',
  tls_failed: 'Encryption failed',
};

/** Says in a few words what the request of `hop` returned. */
export const describeHop = ({outcome, statusCode, redirectType}) => {
  if (statusCode === null) {
    return FAILURE_LABELS[outcome] ?? 'No web page answered';
  }
  if (redirectType === 'refresh') {
    return 'The page forwards';
  }
  return `${redirectType ? 'Redirects' : 'Answers'} (${statusCode})`;
};

/** Names what `page` asks for, out of a password and a card number. */
export const describeRequestedSecrets = page => {
  if (page.asksForCardNumber) {
    return page.asksForPassword ? 'Asks for both' : 'Asks for a card';
  }
  return page.asksForPassword ? 'Asks for a password' : 'None seen';
};
