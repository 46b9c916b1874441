import { floor } from './floor';
import { fuseBoard } from './fuseBoard';
import { wall } from './wall';

export const SCENES = { fuseBoard, wall, floor };
export type SceneName = keyof typeof SCENES;
