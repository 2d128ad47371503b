type Listener = (event: string) => void;

interface LaunchEvents {
  emit: Listener;
  subscribe: (listener: Listener) => () => void;
}

/** An event with no subscriber waits for the first one, as does the event that launches an app. */
export function createLaunchEvents(): LaunchEvents {
  const listeners = new Set<Listener>();
  let launchEvent: string | null = null;
  return {
    emit(event) {
      if (listeners.size === 0) launchEvent = event;
      listeners.forEach((listener) => listener(event));
    },
    subscribe(listener) {
      if (launchEvent !== null) listener(launchEvent);
      launchEvent = null;
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
