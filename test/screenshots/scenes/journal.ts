import type { Scene } from '../scene';

export const SCENES: Scene[] = [{ name: 'today', path: '/today', hasReadStates: true }];
