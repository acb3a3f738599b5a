import type { ComponentType } from 'react';

export interface HtmlViewProps {
  /** A self-contained page. The width in its viewport tag is scaled to fit the view. */
  html: string;
  label: string;
}

/** Shows a page with scrolling and zoom, and without scripts or navigation. */
export type HtmlView = ComponentType<HtmlViewProps>;
