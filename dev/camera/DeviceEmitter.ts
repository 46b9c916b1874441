import { createNanoEvents, type Emitter } from 'nanoevents';
import type { DeviceEvent, ThermalDevice } from '../../src/utils/ports/ThermalDevice';
import type { Frame, VisibleFrame } from '../../src/utils/thermal/Frame';

interface DeviceEmitter {
  readonly events: Emitter<{
    event(event: DeviceEvent): void;
    frame(frame: Frame): void;
    visibleFrame(frame: VisibleFrame): void;
  }>;
  readonly subscriptions: Pick<ThermalDevice, 'onEvent' | 'onFrame' | 'onVisibleFrame'>;
}

export function createDeviceEmitter(): DeviceEmitter {
  const events: DeviceEmitter['events'] = createNanoEvents();
  return {
    events,
    subscriptions: {
      onEvent: (listener) => events.on('event', listener),
      onFrame: (listener) => events.on('frame', listener),
      onVisibleFrame: (listener) => events.on('visibleFrame', listener),
    },
  };
}
