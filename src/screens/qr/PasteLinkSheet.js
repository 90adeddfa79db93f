import {useRef} from 'react';

import TextEditorSheet from '../../components/TextEditorSheet';
import {parsePastedLink} from '../../domain/qr/parsePastedLink';

/**
 * Asks for a link. `onClose` receives it, or null, once the sheet is hidden:
 * iOS cannot present the result sheet any earlier.
 */
const PasteLinkSheet = ({onClose}) => {
  const linkRef = useRef(null);

  const acceptLink = input => {
    const {text = null, error} = parsePastedLink(input);
    linkRef.current = text;
    return {error};
  };

  return (
    <TextEditorSheet
      title="Paste a link"
      label="Link"
      hint="Picket checks the address on this phone and doesn’t visit it."
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      saveLabel="Check link"
      onSave={acceptLink}
      onClose={() => onClose(linkRef.current)}
    />
  );
};

export default PasteLinkSheet;
