import {useState} from 'react';

import FilterChips from '../../components/FilterChips';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../domain/time/units';
import SignalChart from './SignalChart';

const DURATION_OPTIONS = [
  {value: 10 * MINUTE_MS, label: '10 minutes'},
  {value: HOUR_MS, label: '1 hour'},
  {value: DAY_MS, label: '24 hours'},
];

const SignalHistory = ({bssid, color}) => {
  const [durationMs, setDurationMs] = useState(HOUR_MS);

  return (
    <>
      <FilterChips
        label="Signal history"
        options={DURATION_OPTIONS}
        value={durationMs}
        onChange={setDurationMs}
      />
      <SignalChart
        series={[{label: 'Signal', color, bssid}]}
        durationMs={durationMs}
      />
    </>
  );
};

export default SignalHistory;
