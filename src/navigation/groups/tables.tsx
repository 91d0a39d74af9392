import type { ReactElement } from 'react';

import { CompanyScreen } from '@/features/company/screens/CompanyScreen';
import { LogoScreen } from '@/features/company/screens/LogoScreen';
import { CustomerEditScreen } from '@/features/customers/screens/CustomerEditScreen';
import { ItemEditScreen } from '@/features/items/screens/ItemEditScreen';
import { PriceCustomersScreen } from '@/features/pricing/screens/PriceCustomersScreen';
import { PriceLevelEditScreen } from '@/features/pricing/screens/PriceLevelEditScreen';
import { PriceLevelsScreen } from '@/features/pricing/screens/PriceLevelsScreen';
import { CustomerPricesScreen, LevelPricesScreen } from '@/features/pricing/screens/SpecialPricesScreen';
import { RouteAddStopsScreen } from '@/features/routeSetup/screens/RouteAddStopsScreen';
import { RouteEditScreen } from '@/features/routeSetup/screens/RouteEditScreen';
import { RouteStopsScreen } from '@/features/routeSetup/screens/RouteStopsScreen';
import { RoutesScreen } from '@/features/routeSetup/screens/RoutesScreen';

import { Stack } from '../Stack';

export type TablesParams = {
  CustomerEdit: { customerId?: string; routeId?: string } | undefined;
  ItemEdit: { itemId?: string; barcode?: string } | undefined;
  Routes: undefined;
  RouteEdit: { routeId: string } | undefined;
  RouteStops: { routeId: string };
  RouteAddStops: { routeId: string };
  PriceLevels: undefined;
  PriceLevelEdit: { priceLevelId: string } | undefined;
  LevelPrices: { priceLevelId: string };
  PriceCustomers: undefined;
  CustomerPrices: { customerId: string };
  Company: undefined;
  Logo: undefined;
};

export function tablesScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen
        name="CustomerEdit"
        component={CustomerEditScreen}
        options={({ route }) => ({ title: route.params?.customerId ? 'Edit customer' : 'New customer' })}
      />
      <Stack.Screen
        name="ItemEdit"
        component={ItemEditScreen}
        options={({ route }) => ({ title: route.params?.itemId ? 'Edit item' : 'New item' })}
      />
      <Stack.Screen name="Routes" component={RoutesScreen} options={{ title: 'Routes' }} />
      <Stack.Screen
        name="RouteEdit"
        component={RouteEditScreen}
        options={({ route }) => ({ title: route.params?.routeId ? 'Edit route' : 'New route' })}
      />
      <Stack.Screen name="RouteStops" component={RouteStopsScreen} options={{ title: 'Stops' }} />
      <Stack.Screen name="RouteAddStops" component={RouteAddStopsScreen} options={{ title: 'Add stops' }} />
      <Stack.Screen name="PriceLevels" component={PriceLevelsScreen} options={{ title: 'Price levels' }} />
      <Stack.Screen
        name="PriceLevelEdit"
        component={PriceLevelEditScreen}
        options={({ route }) => ({ title: route.params?.priceLevelId ? 'Edit price level' : 'New price level' })}
      />
      <Stack.Screen name="PriceCustomers" component={PriceCustomersScreen} options={{ title: 'Customer prices' }} />
      <Stack.Screen name="CustomerPrices" component={CustomerPricesScreen} options={{ title: 'Customer prices' }} />
      <Stack.Screen name="LevelPrices" component={LevelPricesScreen} options={{ title: 'Level prices' }} />
      <Stack.Screen name="Company" component={CompanyScreen} options={{ title: 'Company' }} />
      <Stack.Screen name="Logo" component={LogoScreen} options={{ title: 'Invoice logo' }} />
    </Stack.Group>
  );
}
