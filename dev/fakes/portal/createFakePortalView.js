import {useEffect} from 'react';

import SimulatedPage from './SimulatedPage';

export const createFakePortalView = ({portalProbe}) => {
  const FakePortalView = ({html, onError}) => {
    useEffect(() => {
      if (portalProbe.simulator.isWebViewFailing()) {
        onError();
      }
    }, [onError]);

    return <SimulatedPage html={html} />;
  };
  return FakePortalView;
};
