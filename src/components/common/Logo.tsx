import { SvgXml } from 'react-native-svg';

import { LOGO_SVG } from '../../report/logo';

export function Logo({ size = 32 }: { size?: number }) {
  return <SvgXml aria-hidden xml={LOGO_SVG} width={size} height={size} />;
}
