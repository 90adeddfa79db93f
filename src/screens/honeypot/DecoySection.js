import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {DECOY_STATUSES} from '../../domain/honeypot/decoyStatus';
import {useCopyText} from '../../hooks/useCopyText';
import {useDeletion} from '../../hooks/useDeletion';
import {useOptionSheet} from '../../hooks/useOptionSheet';
import {useCommand} from '../../store/useCommand';
import DecoyRow from './DecoyRow';

const DecoySection = ({decoys, ip}) => {
  const copyText = useCopyText();
  const [menuSheet, showOptions] = useOptionSheet();
  const [retryBinding] = useCommand(({honeypot}) => honeypot.syncListeners());
  const [deleteDialog, confirmDelete] = useDeletion(
    {
      title: 'Delete this decoy?',
      message: 'Its port closes. What it logged stays.',
    },
    ({honeypot}, id) => honeypot.deleteDecoy(id),
  );

  const openMenu = ({id, port, status}) =>
    showOptions({
      title: `Port ${port}`,
      options: [
        status === 'listening' && {
          icon: 'content-copy',
          label: 'Copy address',
          description: `${ip}:${port}`,
          onSelect: () => copyText(`${ip}:${port}`),
        },
        DECOY_STATUSES[status].problem && {
          icon: 'refresh',
          label: 'Try again',
          description: DECOY_STATUSES[status].problem,
          onSelect: retryBinding,
        },
        {
          icon: 'trash-can-outline',
          label: 'Delete decoy',
          isDestructive: true,
          onSelect: () => confirmDelete(id),
        },
      ].filter(Boolean),
    });

  return (
    <>
      {decoys.length > 0 && (
        <>
          <SectionHeader title="Your decoys" />
          <RowGroup>
            {decoys.map(decoy => (
              <DecoyRow
                key={decoy.id}
                decoy={decoy}
                onPress={() => openMenu(decoy)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {menuSheet}
      {deleteDialog}
    </>
  );
};

export default DecoySection;
