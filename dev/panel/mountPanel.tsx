import { createRoot } from 'react-dom/client';
import type { StandInCamera } from '../camera/StandInCamera';
import { applyQuery } from './applyQuery';
import { Panel } from './Panel';

declare global {
  interface Window {
    /** For browser tests and the console. */
    standIn: StandInCamera;
  }
}

/** Call it before the app starts, so that the app finds the camera as the page's address describes it. */
export function mountPanel(camera: StandInCamera): void {
  window.standIn = camera;
  const query = new URLSearchParams(window.location.search);
  const problem = applyQuery(camera, query);
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <Panel camera={camera} hidden={query.get('panel') === 'hidden'} initialProblem={problem} />,
  );
}
