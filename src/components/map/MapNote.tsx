import { useAnnouncement } from '../../hooks/useAnnouncement';
import { surfaces } from '../../theme/colors';
import { mapColors } from '../../theme/mapColors';
import type { IconName } from '../common/Icon';
import { OverlayTag } from '../common/OverlayTag';

/** A message over a map, which screen readers announce when it appears. */
export function MapNote({ icon, text }: { icon: IconName; text: string }) {
  useAnnouncement(text);
  return (
    <OverlayTag
      icon={icon}
      text={text}
      color={surfaces.chrome.bodyText}
      backgroundColor={mapColors.labelBackground}
    />
  );
}
