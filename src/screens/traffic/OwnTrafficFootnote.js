import Footnote from '../../components/Footnote';

const OwnTrafficFootnote = () => (
  <Footnote isCentered icon="information-outline">
    Picket’s own traffic isn’t listed.
  </Footnote>
);

export default OwnTrafficFootnote;
