import { ClipPlayerScreen } from '@/screens/film/ClipPlayerScreen';
import { CompareScreen } from '@/screens/film/compare/CompareScreen';
import { FilmRoomScreen } from '@/screens/film/library/FilmRoomScreen';

import type { AreaRoutes } from '../types';

export const filmRoutes: AreaRoutes = {
  stack: { FilmRoom: FilmRoomScreen, FilmCompare: CompareScreen, ClipPlayer: ClipPlayerScreen },
};
