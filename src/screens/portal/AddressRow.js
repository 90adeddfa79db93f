import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import {checkLink} from '../../domain/links/checkLink';
import {formatHost} from '../../domain/links/describeLink';
import {useCopyText} from '../../hooks/useCopyText';

/** The host of `url` above its start. Other props go to `ListRow`. */
const AddressRow = ({url, ...rowProps}) => {
  const copyText = useCopyText();

  return (
    <ListRow
      {...rowProps}
      title={formatHost(checkLink(url).host)}
      accessibilityHint="Long press to copy the address"
      onLongPress={() => copyText(url)}>
      <AppText
        variant="caption"
        color="textMuted"
        isMonospace
        numberOfLines={2}>
        {url}
      </AppText>
    </ListRow>
  );
};

export default AddressRow;
