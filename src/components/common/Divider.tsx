import { Divider as PaperDivider } from 'react-native-paper';

import { useSurfaceColors } from '../../theme/surfaceContext';

export function Divider() {
  return <PaperDivider bold style={{ backgroundColor: useSurfaceColors().divider }} />;
}
