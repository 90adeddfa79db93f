import FindingDetailScreen from './FindingDetailScreen';

export const FINDING_SCREENS = {FindingDetail: FindingDetailScreen};
