import IconButton from './IconButton';

const DeleteButton = props => (
  <IconButton icon="trash-can-outline" {...props} />
);

export default DeleteButton;
