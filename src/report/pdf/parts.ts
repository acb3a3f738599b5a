import type { LabelledValue } from '../../i18n/resultText';
import { createBox, createStack, createText, type Layout, type TextOptions } from './layout';

export function createCaption(text: string, options?: TextOptions): Layout {
  return createText('caption', text, { tone: 'secondary', ...options });
}

export function createLabel(text: string, options?: TextOptions): Layout {
  return createText('label', text, { tone: 'secondary', ...options });
}

export function createHeading(title: string, hint?: string): Layout {
  return createStack(0, [createText('heading', title), hint !== undefined && createCaption(hint)]);
}

export function createFact({ label, value }: LabelledValue): Layout {
  return createStack(0, [createCaption(label), createText('strong', value)]);
}

export function createNotice(message: string): Layout {
  return createBox('notice', [7, 12], createText('strong', message, { tone: 'warning' }));
}
