import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountingParams } from './groups/accounting';
import type { DayParams } from './groups/day';
import type { DocumentsParams } from './groups/documents';
import type { FilesParams } from './groups/files';
import type { PaymentsParams } from './groups/payments';
import type { PrintingParams } from './groups/printing';
import type { SyncParams } from './groups/sync';
import type { TablesParams } from './groups/tables';

export type TabParams = {
  Route: undefined;
  Customers: undefined;
  Items: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type RootParams = {
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountingParams &
  DayParams &
  DocumentsParams &
  FilesParams &
  PaymentsParams &
  PrintingParams &
  SyncParams &
  TablesParams;

export type RootNavigation = NativeStackNavigationProp<RootParams>;
export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;
