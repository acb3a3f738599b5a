import type { ComponentType } from 'react';

/** Fills its parent and blurs the siblings that are drawn before it. */
export type BlurView = ComponentType;
