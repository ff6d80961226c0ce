import type { Scene } from '../types';

export const GARDEN_SCENES: Scene[] = [
  {
    name: 'garden-empty',
    async run(page) {
      await page.getByRole('tab', { selected: true }).first().waitFor();
    },
  },
];
