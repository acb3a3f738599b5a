import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** A parcel that the user asked for, and the screen that opens once it is unlocked. */
export interface ParcelTarget {
  oldParcelId: string;
  destination: 'Result' | 'Scene';
}

export type TabParams = {
  Home: { isNewQuery?: boolean } | undefined;
  Listings: undefined;
  Store: undefined;
  Account: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Intro: undefined;
  Result: { oldParcelId: string };
  Preview: ParcelTarget;
  /** Store, opened from Preview. */
  Purchase: ParcelTarget;
  Map: { oldParcelId: string };
  PickFromMap: undefined;
  Scene: { oldParcelId: string };
  Report: { oldParcelIds: string[] };
  ShareCard: { oldParcelId: string };
  ReportAuthor: undefined;
  UnlockedParcels: undefined;
  Compare: { oldParcelIds: string[] };
  ListingDetail: { listingId: number };
  RequestForm: { listingId: number } | undefined;
  MyRequests: undefined;
  SignIn: undefined;
  DeleteAccount: undefined;
  FollowedParcels: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  // React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
