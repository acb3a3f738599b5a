import type { ComponentProps } from 'react';

import { AppText } from '../common/AppText';

/** The card is an image for other people, so the sender's text size does not apply to it. */
export function CardText(props: ComponentProps<typeof AppText>) {
  return <AppText allowFontScaling={false} {...props} />;
}
