import {useNavigation} from '@react-navigation/native';

import ToolCard from '../../components/ToolCard';

const LibraryToolCard = () => {
  const navigation = useNavigation();

  return (
    <ToolCard
      icon="book-open-page-variant-outline"
      title="Library"
      status="Risks and fixes, explained"
      onPress={() => navigation.navigate('Library')}
    />
  );
};

export default LibraryToolCard;
