import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { MODELS } from '../camera/models';
import { SCENES } from '../camera/scenes';
import type { StandInCamera } from '../camera/StandInCamera';
import { Choice } from './Choice';
import { PANEL_CSS } from './panelCss';

interface Props {
  readonly camera: StandInCamera;
  /** Shows nothing, but keeps the file input in the page. */
  readonly hidden: boolean;
  readonly initialProblem: string | null;
}

const STREAMS = [
  { stream: 'live', method: 'resume', label: 'Normal' },
  { stream: 'warmingUp', method: 'warmUp', label: 'Warm-up' },
  { stream: 'calibrating', method: 'freezeShutter', label: 'Freeze' },
  { stream: 'stalled', method: 'stall', label: 'Stall' },
  { stream: 'noData', method: 'sendZeros', label: 'Zeros' },
] as const;

const CLOCK_RATES = [1, 5, 25];

export function Panel({ camera, hidden, initialProblem }: Props): ReactElement {
  const { plugged, model, scene, dump, stream, clockRate } = useStore(camera.state);
  const [problem, setProblem] = useState(initialProblem);
  const [open, setOpen] = useState(problem !== null);

  async function play(input: HTMLInputElement): Promise<void> {
    const file = input.files?.[0];
    if (!file) return;
    try {
      camera.playDump(file.name, new Uint8Array(await file.arrayBuffer()));
      setProblem(null);
    } catch (error) {
      setProblem((error as Error).message);
      setOpen(true);
    }
    // Otherwise choosing the same file again would fire no event.
    input.value = '';
  }

  return (
    <aside className="stand-in" aria-label="Stand-in" hidden={hidden} data-open={open}>
      <style>{PANEL_CSS}</style>
      <button
        className="tab"
        aria-label="Stand-in panel"
        aria-expanded={open}
        onClick={() => setOpen(!open)}
      />
      <div className="body">
        <h2>Stand-in camera</h2>
        <p>For development only; not part of the app.</p>
        {problem && (
          <p role="alert" data-testid="stand-in-problem">
            {problem}
          </p>
        )}

        <Choice label="Hardware" options={MODELS} value={dump ? null : model} onChange={camera.setModel} />
        <div className="row">
          <button disabled={plugged} onClick={camera.plug}>
            Plug in
          </button>
          <button disabled={!plugged} onClick={camera.unplug}>
            Unplug
          </button>
          <button onClick={camera.denyPermission}>Deny permission</button>
        </div>

        <Choice label="Scene" options={SCENES} value={dump ? null : scene} onChange={camera.setScene} />

        <h3>Stream</h3>
        <div className="row">
          {STREAMS.map((option) => (
            <button
              key={option.stream}
              aria-pressed={stream === option.stream}
              onClick={() => camera[option.method]()}
            >
              {option.label}
            </button>
          ))}
        </div>

        <h3>Clock rate</h3>
        <div className="row">
          {CLOCK_RATES.map((rate) => (
            <button key={rate} aria-pressed={clockRate === rate} onClick={() => camera.setClockRate(rate)}>
              ×{rate}
            </button>
          ))}
        </div>

        <label htmlFor="stand-in-file">Frame dump</label>
        <input
          id="stand-in-file"
          data-testid="stand-in-file"
          type="file"
          onChange={({ target }) => void play(target)}
        />
        <p>
          {dump
            ? `${dump.name}: ${dump.frameCount} ${dump.frameCount === 1 ? 'frame' : 'frames'}`
            : 'Little-endian uint16 in 1/64 K, named like duct.192x256.bin.'}
        </p>
      </div>
    </aside>
  );
}
