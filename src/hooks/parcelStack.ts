import type { UnlockTarget } from '../domain/wallet/unlocking';
import type { RootStackParams } from '../navigation/routes';

interface StackRoute {
  key?: string;
  name: string;
  params?: object;
}

/** Screens that are replaced when another parcel opens. */
const PARCEL_SCREENS = ['Result', 'Map', 'Scene', 'Report', 'ShareCard', 'Preview', 'Purchase'];

function showsParcel(route: StackRoute, name: string, oldParcelId: string): boolean {
  const { params = {} } = route;
  return route.name === name && 'oldParcelId' in params && params.oldParcelId === oldParcelId;
}

/**
 * Returns the root stack that shows `target`. Preview and Purchase never stay beneath it, so Back
 * leads from 3D to Result, and from Result to the screen where the user chose the parcel.
 */
export function buildParcelStack(
  routes: StackRoute[],
  { oldParcelId, destination }: UnlockTarget,
  isResultUnlocked: boolean,
): StackRoute[] {
  const openIndex = routes.findIndex((route) => showsParcel(route, destination, oldParcelId));
  if (openIndex >= 0) return routes.slice(0, openIndex + 1);

  const staysBeneath = (route: StackRoute) =>
    !PARCEL_SCREENS.includes(route.name) ||
    showsParcel(route, 'Result', oldParcelId) ||
    showsParcel(route, 'Map', oldParcelId);
  const replacedIndex = routes.findIndex((route) => !staysBeneath(route));
  const stack = routes.slice(0, replacedIndex >= 0 ? replacedIndex : undefined);
  if (stack.length === 1 && stack[0]?.name === 'Tabs') {
    stack[0] = { ...stack[0], params: { screen: 'Home' } };
  }

  // The 3D window can outlast the Result window.
  const hasResult = stack.some((route) => route.name === 'Result');
  if (isResultUnlocked && !hasResult) stack.push({ name: 'Result', params: { oldParcelId } });
  if (destination === 'Scene') stack.push({ name: 'Scene', params: { oldParcelId } });
  return stack;
}

/** Returns what must be unlocked for `route` to be shown. */
function listPaidTargets({ name, params }: StackRoute): UnlockTarget[] {
  switch (name) {
    case 'Result':
    case 'Map':
    case 'ShareCard':
    case 'Scene': {
      const { oldParcelId } = params as RootStackParams[typeof name];
      return [{ oldParcelId, destination: name === 'Scene' ? 'Scene' : 'Result' }];
    }
    case 'Report':
    case 'Compare': {
      const { oldParcelIds } = params as RootStackParams[typeof name];
      return oldParcelIds.map((oldParcelId) => ({ oldParcelId, destination: 'Result' }));
    }
    default:
      return [];
  }
}

/**
 * Returns the stack without the screens that show a locked parcel, or `routes` itself if there is
 * none. Preview replaces a top screen that shows one parcel.
 */
export function removeLockedScreens(
  routes: StackRoute[],
  isUnlocked: (target: UnlockTarget) => boolean,
): StackRoute[] {
  const stack = routes.filter((route) => listPaidTargets(route).every(isUnlocked));
  if (stack.length === routes.length) return routes;
  const [target, ...otherTargets] = routes.slice(-1).flatMap(listPaidTargets);
  const opensPreview = target && !isUnlocked(target) && otherTargets.length === 0;
  return opensPreview ? [...stack, { name: 'Preview', params: target }] : stack;
}
