import Ionicons from '@expo/vector-icons/Ionicons';
import {
  GridTemplate,
  HybridAutoPlay,
  InformationTemplate,
  setIconFont,
  type AutoImage,
} from '@iternio/react-native-auto-play';

import { knownIcon } from '@/constants/icons';

import type { CarButton, DrawCar } from './types';

const headerActions = { android: { startHeaderAction: { type: 'appIcon' } } } as const;

const imageOf = ({ icon, color }: CarButton): AutoImage => ({
  type: 'glyph',
  codepoint: Number(Ionicons.glyphMap[knownIcon(icon)]),
  color,
});

function openDisplay(): DrawCar {
  let grid: GridTemplate | undefined;
  return async ({ title, buttons, empty }, press) => {
    const frame = { title: { text: title }, headerActions };
    if (buttons.length === 0) {
      // Android Auto draws an empty grid as loading for ever.
      grid = undefined;
      const row = { type: 'text', title: { text: empty.title }, detailedText: { text: empty.text } } as const;
      return new InformationTemplate({ ...frame, items: [row] }).setRootTemplate();
    }
    const cells = buttons.map((button) => ({
      title: { text: button.title },
      image: imageOf(button),
      onPress: () => void press(button.trackerId),
    }));
    if (grid) return grid.updateGrid(cells);
    grid = new GridTemplate({ ...frame, buttons: cells });
    return grid.setRootTemplate();
  };
}

/** Calls `begin` on each connection to CarPlay or Android Auto, and the cleanup it returns on disconnection. */
export function onCarConnection(begin: (draw: DrawCar) => Promise<(() => void) | undefined>): void {
  setIconFont('Ionicons');
  let running: ReturnType<typeof begin> | undefined;
  const end = (): void => void running?.then((stop) => stop?.());
  HybridAutoPlay.addListener('didDisconnect', end);
  // This also fires at once where the car is what started the app.
  HybridAutoPlay.addListener('didConnect', () => {
    end();
    running = begin(openDisplay());
  });
}
