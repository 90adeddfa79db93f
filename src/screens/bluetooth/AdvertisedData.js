import CodeBlock from '../../components/CodeBlock';
import DetailRow from '../../components/DetailRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {formatHexLines} from '../../domain/binary/hexFormat';
import {
  formatCompany,
  formatUuid,
} from '../../domain/bluetooth/bluetoothLabels';
import {findServiceName} from '../../domain/bluetooth/serviceNames';

const HexBlock = ({label, dataHex}) => (
  <CodeBlock
    label={label}
    text={dataHex === '' ? 'No data' : formatHexLines(dataHex)}
    copiedText={dataHex}
  />
);

const AdvertisedData = ({device}) => {
  const {manufacturerData, serviceUuids, serviceData} = device;

  return (
    <>
      {manufacturerData.length > 0 && (
        <SectionHeader title="Manufacturer data" />
      )}
      {manufacturerData.map(({companyId, dataHex}, index) => (
        <HexBlock
          key={index}
          label={formatCompany(companyId)}
          dataHex={dataHex}
        />
      ))}
      {serviceUuids.length > 0 && (
        <>
          <SectionHeader title="Services" />
          <RowGroup>
            {serviceUuids.map(uuid => (
              <DetailRow
                key={uuid}
                label={findServiceName(uuid) ?? 'Unlisted service'}
                value={formatUuid(uuid)}
                isMonospace
              />
            ))}
          </RowGroup>
        </>
      )}
      {serviceData.map(({uuid, dataHex}, index) => (
        <HexBlock
          key={index}
          label={`${findServiceName(uuid) ?? formatUuid(uuid)} data`}
          dataHex={dataHex}
        />
      ))}
    </>
  );
};

export default AdvertisedData;
