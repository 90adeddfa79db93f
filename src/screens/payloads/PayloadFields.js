import {View} from 'react-native';

import DetailRow from '../../components/DetailRow';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {describeLink} from '../../domain/links/describeLink';
import {listPayloadFields} from '../../domain/payloads/describePayload';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADIUS} from '../../theme/metrics';

/** The fields of a `Payload` and the links within it. Without `onOpenLink`, they cannot be opened. */
const PayloadFields = ({payload, onOpenLink}) => {
  const styles = useStyles();
  const fields = listPayloadFields(payload);
  const links =
    payload.parsedType === 'url'
      ? []
      : payload.links.filter(link => link.url !== null);
  if (fields.length === 0 && links.length === 0) {
    return null;
  }

  const renderLink = (link, index) => {
    const {label, target} = describeLink(link);
    return (
      <ListRow
        key={index}
        title={target}
        subtitle={label}
        control={
          link.canOpen &&
          onOpenLink && (
            <IconButton
              icon="open-in-new"
              color="primary"
              label={`Open ${target}`}
              onPress={() => onOpenLink(link)}
            />
          )
        }
      />
    );
  };

  return (
    <View style={styles.outline}>
      <RowGroup>
        {fields.map((field, index) => (
          <DetailRow key={index} {...field} />
        ))}
        {links.map(renderLink)}
      </RowGroup>
    </View>
  );
};

const useStyles = createThemedStyles(palette => ({
  outline: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.card,
  },
}));

export default PayloadFields;
