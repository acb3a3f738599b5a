import { Screen, ScreenScroll } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ZoningMap } from '../components/map/ZoningMap';
import { ParcelResultState } from '../components/result/ParcelResultState';
import { useParcelName } from '../hooks/useParcelName';
import { useParcelResult } from '../hooks/usePlan';
import type { RootScreenProps } from '../navigation/routes';

export function MapScreen({ route }: RootScreenProps<'Map'>) {
  const { oldParcelId } = route.params;
  const { fullName } = useParcelName(oldParcelId);
  const query = useParcelResult(oldParcelId);
  return (
    <Screen surface="chrome">
      {query.data ? (
        <ZoningMap key={oldParcelId} title={fullName} result={query.data} />
      ) : (
        <>
          <ScreenHeader hasBackButton title={fullName} />
          <ScreenScroll>
            <ParcelResultState query={query} />
          </ScreenScroll>
        </>
      )}
    </Screen>
  );
}
