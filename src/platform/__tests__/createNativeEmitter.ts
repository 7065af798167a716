import type { EventSubscription } from 'react-native';
import { ListenerSet } from '../../../dev/fakes/ListenerSet';

/** A stand-in for a Codegen event emitter: `subscribe` has the signature of the spec's property. */
export function createNativeEmitter<Event = void>() {
  const listeners = new ListenerSet<Event>();
  return {
    emit: (event: Event) => listeners.emit(event),
    subscribe: (listener: (event: Event) => unknown) =>
      ({ remove: listeners.add(listener) }) as EventSubscription,
  };
}
