import {useState} from 'react';

import {MONITOR_TYPES} from '../../domain/monitors/monitorTypes';
import {useOptionSheet} from '../../hooks/useOptionSheet';
import {useCommand} from '../../store/useCommand';
import IntervalSheet from './IntervalSheet';
import {useMonitorPermissions} from './useMonitorPermissions';

/** Returns elements to render, and a handler that asks for one of `types` and its interval. */
export const useAddMonitor = types => {
  const [typeSheet, showOptions] = useOptionSheet();
  const [permissionDialog, requestPermissions] = useMonitorPermissions();
  const [selectedType, setSelectedType] = useState(null);

  const [selectType] = useCommand(async (services, type) => {
    await requestPermissions(type);
    setSelectedType(type);
  });

  const addMonitor = () =>
    showOptions({
      title: 'What should Picket check?',
      options: types.map(type => {
        const {icon, name, description} = MONITOR_TYPES[type];
        return {
          icon,
          label: name,
          description,
          onSelect: () => selectType(type),
        };
      }),
    });

  const sheets = (
    <>
      {typeSheet}
      {permissionDialog}
      {selectedType !== null && (
        <IntervalSheet
          type={selectedType}
          intervalMin={MONITOR_TYPES[selectedType].defaultIntervalMin}
          saveLabel="Add"
          onClose={() => setSelectedType(null)}
        />
      )}
    </>
  );
  return [sheets, addMonitor];
};
