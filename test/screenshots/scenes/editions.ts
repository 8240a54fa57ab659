import type { Scene } from '../scene';

export const SCENES: Scene[] = [];
