import {useState} from 'react';

import {useLiveState} from '../../store/liveSlice';
import {useCommand} from '../../store/useCommand';

/** Runs checks. It holds the typed address, so that a failed check does not lose it. */
export const usePortalCheck = () => {
  const progress = useLiveState('portal');
  const [outcome, setOutcome] = useState({});
  const [address, setAddress] = useState('');

  const [runCheck] = useCommand(async ({portal}) =>
    setOutcome(await portal.runCheck()),
  );
  const [checkAddress, isCheckingAddress] = useCommand(async ({portal}) =>
    setOutcome(await portal.checkAddress(address)),
  );
  const [cancelCheck] = useCommand(({portal}) => portal.cancelCheck());

  const changeAddress = text => {
    setAddress(text);
    setOutcome({});
  };

  return {
    progress,
    obstacle: outcome.obstacle,
    runCheck,
    cancelCheck,
    addressForm: {
      address,
      error: outcome.addressError,
      isPending: isCheckingAddress,
      onChange: changeAddress,
      onSubmit: checkAddress,
    },
  };
};
