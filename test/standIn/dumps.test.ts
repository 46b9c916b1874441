import { hasReferenceData, readManifest, readReference } from '../support/referenceData';
import { connectedCamera } from './connectedCamera';

const TWO_FRAMES = Uint8Array.of(0x39, 0x4a, 0xff, 0xff, 0x00, 0x80, 0x00, 0x80);

test.each(['plug', 'unplug'])('a dump plays unchanged, live and in a loop, after %s', async (action) => {
  const { camera, events, frames, info } = await connectedCamera();
  camera[action]();
  camera.playDump('tiny.2x1.bin', TWO_FRAMES);
  expect(events.at(-1).type).toBe('attached');
  await camera.connect();
  camera.emitFrames(3);
  expect(events.at(-1).info).toMatchObject({ sensorWidth: 2, sensorHeight: 1, uprightRotation: 0 });
  expect(events.at(-1).info.id).not.toBe(info.id);
  expect(frames.map(({ status, raw }) => [status, ...raw])).toEqual([
    ['live', 0x4a39, 0xffff],
    ['live', 0x8000, 0x8000],
    ['live', 0x4a39, 0xffff],
  ]);
});

test('of whole wire frames it plays the lower halves', async () => {
  const { camera, frames } = await connectedCamera();
  const half = 256 * 192;
  const wire = new Uint16Array(4 * half).map((_, i) => i / half);
  camera.playDump('wire.256x384.bin', new Uint8Array(wire.buffer));
  await camera.connect();
  camera.emitFrames(2);
  expect(frames.map(({ height, raw }) => [height, raw.buffer.byteLength, ...new Set(raw)])).toEqual([
    [192, 2 * half, 1],
    [192, 2 * half, 3],
  ]);
});

test.each([
  ['tiny.bin', TWO_FRAMES, /no frame size/],
  ['tiny.0x1.bin', TWO_FRAMES, /no frame size/],
  ['tiny.3x1.bin', TWO_FRAMES, /has 8 bytes.*3×1 frames of 6 bytes/],
  ['tiny.2x1.bin', new Uint8Array(), /has 0 bytes/],
])('a bad dump is refused with the reason, and the camera carries on (%s)', async (name, bytes, reason) => {
  const { camera, events, frames } = await connectedCamera();
  expect(() => camera.playDump(name, bytes)).toThrow(reason);
  camera.emitFrames(1);
  expect([events, frames[0].width]).toEqual([[], 256]);
});

test('picking a scene ends the dump', async () => {
  const { camera, events, info } = await connectedCamera();
  camera.playDump('tiny.2x1.bin', TWO_FRAMES);
  camera.setScene('wall');
  await camera.connect();
  expect(events.at(-1).info).toEqual(info);
});

(hasReferenceData ? test : test.skip)('each real frame arrives byte for byte', async () => {
  const { camera, frames } = await connectedCamera();
  for (const { file, width, height, offset } of readManifest('frames')) {
    const bytes = readReference(`frames/${file}`);
    camera.playDump(file, bytes);
    await camera.connect();
    camera.emitFrames(1);
    const frame = frames.pop();
    expect([frame.width, frame.height]).toEqual([width, height]);
    expect(Buffer.from(frame.raw.buffer).equals(bytes.subarray(offset))).toBe(true);
  }
});
