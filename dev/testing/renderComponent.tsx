import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import '../../src/i18n/i18n';
import type { Services } from '../../src/services/Services';
import { ServicesContext } from '../../src/shared/ServicesContext';
import { ThemeProvider } from '../../src/shared/theme/ThemeProvider';
import { SheetProvider } from '../../src/shared/ui/SheetProvider';
import { FakeClock } from '../fakes/FakeClock';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { FakeDevice } from '../fakes/FakeDevice';

/** Renders a shared component without the store or navigation, at noon on 10 March 2026. */
export function renderComponent(element: ReactElement) {
  // Shared components use no other service.
  const services: Pick<Services, 'clock' | 'device' | 'DateTimePicker'> = {
    clock: new FakeClock(new Date(2026, 2, 10, 12).getTime()),
    device: new FakeDevice(),
    DateTimePicker: FakeDateTimePicker,
  };

  function Providers({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services as Services}>
          <ThemeProvider preference="light">
            <SheetProvider>{children}</SheetProvider>
          </ThemeProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  }

  return render(element, { wrapper: Providers });
}
