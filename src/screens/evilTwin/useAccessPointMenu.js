import {useState} from 'react';

import TextEditorSheet from '../../components/TextEditorSheet';
import {formatApprovedName} from '../../domain/evilTwin/accessPointLabels';
import {MAX_LABEL_LENGTH} from '../../domain/evilTwin/trustedNetwork';
import {useCopyText} from '../../hooks/useCopyText';
import {useDeletion} from '../../hooks/useDeletion';
import {useOptionSheet} from '../../hooks/useOptionSheet';
import {useServices} from '../../store/RuntimeProvider';

/** Returns modals to render, and `showMenu(accessPoint)` to label, copy or remove it. */
export const useAccessPointMenu = network => {
  const {trustedNetworks} = useServices();
  const copyText = useCopyText();
  const [optionSheet, showOptions] = useOptionSheet();
  const [editedAccessPoint, setEditedAccessPoint] = useState(null);
  const [removalDialog, confirmRemoval] = useDeletion(
    {
      title: 'Remove this access point?',
      message: 'If Picket sees it again, it will raise the alarm.',
      confirmLabel: 'Remove',
    },
    (services, bssid) =>
      services.trustedNetworks.removeAccessPoint({id: network.id, bssid}),
  );

  const showMenu = accessPoint =>
    showOptions({
      title: formatApprovedName(accessPoint, network.accessPoints),
      options: [
        {
          icon: 'pencil-outline',
          label: accessPoint.label ? 'Change label' : 'Add a label',
          onSelect: () => setEditedAccessPoint(accessPoint),
        },
        {
          icon: 'content-copy',
          label: 'Copy address',
          description: accessPoint.bssid,
          onSelect: () => copyText(accessPoint.bssid),
        },
        network.accessPoints.length > 1 && {
          icon: 'minus-circle-outline',
          label: 'Remove from this network',
          isDestructive: true,
          onSelect: () => confirmRemoval(accessPoint.bssid),
        },
      ].filter(Boolean),
    });

  const saveLabel = label =>
    trustedNetworks.labelAccessPoint({
      id: network.id,
      bssid: editedAccessPoint.bssid,
      label,
    });

  const modals = (
    <>
      {optionSheet}
      {removalDialog}
      {editedAccessPoint && (
        <TextEditorSheet
          title="Label this access point"
          label="Label"
          placeholder="Living room"
          initialText={editedAccessPoint.label ?? ''}
          maxLength={MAX_LABEL_LENGTH}
          onSave={saveLabel}
          onClose={() => setEditedAccessPoint(null)}
        />
      )}
    </>
  );
  return [modals, showMenu];
};
