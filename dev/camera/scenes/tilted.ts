import type { Layer } from '../painting/Layer';
import { boundsAround, type Point } from '../painting/Shape';
import { SENSOR } from '../sensor';
import type { Fraction, Landmark, StandInScene } from './StandInScene';

const [WIDTH, HEIGHT] = [SENSOR.height, SENSOR.width];

/** The scene turned a little clockwise about its centre, since nobody holds a phone level. */
export function tilted<Name extends string>(degrees: number, scene: StandInScene<Name>): StandInScene<Name> {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  const turnX = (x: number, y: number, way: 1 | -1): number =>
    WIDTH / 2 + (x - WIDTH / 2) * cos - (y - HEIGHT / 2) * sin * way;
  const turnY = (x: number, y: number, way: 1 | -1): number =>
    HEIGHT / 2 + (y - HEIGHT / 2) * cos + (x - WIDTH / 2) * sin * way;
  const turn = (x: number, y: number): Point => [turnX(x, y, 1), turnY(x, y, 1)];

  function turnLayer({ left, top, right, bottom, paint }: Layer): Layer {
    return {
      ...boundsAround([turn(left, top), turn(right, top), turn(left, bottom), turn(right, bottom)]),
      paint: (surface, x, y) => paint(surface, turnX(x, y, -1), turnY(x, y, -1)),
    };
  }

  function turnFraction(place: Fraction): Fraction {
    const [x, y] = turn(place.x * WIDTH, place.y * HEIGHT);
    return { x: x / WIDTH, y: y / HEIGHT };
  }

  const landmarks: Record<Name, Landmark> = { ...scene.landmarks };
  for (const name in landmarks) {
    const { centre, from, to, ...truth } = landmarks[name] as Landmark;
    landmarks[name] = {
      ...truth,
      centre: turnFraction(centre),
      from: turnFraction(from),
      to: turnFraction(to),
    };
  }
  return { ...scene, landmarks, layers: scene.layers.map(turnLayer) };
}
