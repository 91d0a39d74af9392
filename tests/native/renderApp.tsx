import { configure, render } from '@testing-library/react-native';

import { RootNavigator } from '@/navigation/RootNavigator';
import { RootProviders } from '@/providers/RootProviders';

configure({ asyncUtilTimeout: 30_000 });

/** The whole app on a phone from `@tests/phone`. */
export function renderApp(phone) {
  return render(
    <RootProviders data={phone}>
      <RootNavigator />
    </RootProviders>,
  );
}
