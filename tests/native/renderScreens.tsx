import { NavigationContainer } from '@react-navigation/native';
import { configure, render } from '@testing-library/react-native';

import { Stack } from '@/navigation/Stack';
import { RootProviders } from '@/providers/RootProviders';

configure({ asyncUtilTimeout: 30_000 });

/** A stack of only these screens, by route name, open on the first. */
export function renderScreens(phone, screens) {
  return render(
    <RootProviders data={phone}>
      <NavigationContainer>
        <Stack.Navigator>
          {Object.entries(screens).map(([name, component]: any) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </RootProviders>,
  );
}
