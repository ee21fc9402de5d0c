import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from './Banner';

interface OfflineBannerProps {
  title?: string;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({
  title = 'Offline — showing last loaded tickets',
  style,
}: OfflineBannerProps): ReactElement {
  return <Banner icon={WifiOff} title={title} style={style} />;
}
