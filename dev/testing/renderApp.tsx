import { render } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import type { RunningApp } from '../../src/app/startApp';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';

declare const globalThis: { IS_REACT_ACT_ENVIRONMENT: boolean };

/** Renders the real `App` on a running app. Await its results with `findBy` queries or `waitFor`. */
export function renderApp({ services, store }: RunningApp): void {
  render(<App services={{ ...services, DateTimePicker: FakeDateTimePicker }} store={store} />);
  // Storage, notifications and sync update the store at times that a test cannot wrap in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}
