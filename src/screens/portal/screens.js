import CaptivePortalScreen from './CaptivePortalScreen';
import PastPortalCheckScreen from './PastPortalCheckScreen';
import PortalCertificateScreen from './PortalCertificateScreen';
import PortalHistoryScreen from './PortalHistoryScreen';
import PortalPreviewScreen from './PortalPreviewScreen';

export const PORTAL_SCREENS = {
  CaptivePortal: CaptivePortalScreen,
  PortalCertificate: PortalCertificateScreen,
  PortalPreview: PortalPreviewScreen,
  PortalHistory: PortalHistoryScreen,
  PastPortalCheck: PastPortalCheckScreen,
};
