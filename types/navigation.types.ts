import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Collection } from './decision.types';
import type { MediaFilter } from './media.types';

export type TabParamList = {
  Months: undefined;
  Review: { monthKey?: string | null; mediaFilter?: MediaFilter } | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  PermissionGate: undefined;
  Tabs: NavigatorScreenParams<TabParamList>;
  Sorter: { collection: Collection };
  Grid: { collection: Collection };
  Storage: undefined;
  Trash: undefined;
  RecentlyDeleted: undefined;
  About: undefined;
  /** From Review, the viewer pages through `assetIds` and offers "Return to kept". */
  Viewer: { assetIds: string[]; initialIndex: number; origin: 'sorter' | 'review' };
  SimilarShots: undefined;
  /** Identifies the group by its members, because a group's id can change when the library does. */
  Compare: { assetIds: string[] };
};
