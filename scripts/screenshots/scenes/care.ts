import type { Presets } from '../../../e2e/support/preview';
import type { Scene } from '../types';
import {
  type Action,
  cacheWeather,
  fillField,
  pressButton,
  pressRadio,
  scrollToText,
  tickTasks,
} from './careActions';

const DEMO: Presets = { scenario: 'demo' };
const WINTER = '2027-01-12T10:00';

const openPicker: Action = page => page.getByTestId('subject-picker').click();
const chooseSecondPlant: Action = async (page, t) => {
  await openPicker(page, t);
  await page.getByRole('dialog').getByRole('radio').nth(1).click();
};
const openFirstGuide: Action = page =>
  page.getByRole('button', { name: /Spider mites|红蜘蛛/ }).click();
const openTaskMenu: Action = page =>
  page
    .getByRole('button', { name: /Options for|更多操作/ })
    .nth(1)
    .click();
const editAiringWindow: Action = page =>
  page.getByRole('button', { name: /09:00–/ }).click();

const failNextRead: Action = page =>
  page.evaluate(() =>
    window.sprigday.services.database.failNext('FROM airing_windows'),
  );

const openRoutine = pressButton('care:routine.title');
const openWater = pressButton('care:water.summary');
const openPests = pressButton('care:pests.summary');
const openSunlight = pressButton('care:sunlight.summary');
const openRepot = pressButton('care:repot.summary');
const openAiring = pressButton('care:airing.summary');
const pressSave = pressButton('common:actions.save');
const answerYesThreeTimes = [3, 1, 0].map(index =>
  pressRadio('care:repot.yes', index),
);

function createScene(
  name: string,
  query: Presets,
  ...actions: Action[]
): Scene {
  return {
    name,
    query,
    async run(page, t) {
      await page.getByRole('tab', { name: t('common:tabs.CareTab') }).click();
      for (const action of actions) {
        await action(page, t);
      }
    },
  };
}

export const CARE_SCENES: Scene[] = [
  createScene(
    'care-home',
    DEMO,
    tickTasks(1),
    scrollToText('care:routine.title'),
  ),
  createScene('care-home-empty', {}),
  createScene('care-home-all-done', DEMO, tickTasks(3)),
  createScene('care-home-large', { scenario: 'large' }),
  createScene(
    'care-routine',
    { scenario: 'typical' },
    tickTasks(1),
    openRoutine,
  ),
  createScene('care-routine-empty', {}, openRoutine),
  createScene('care-routine-all-done', DEMO, tickTasks(3), openRoutine),
  createScene('care-routine-menu', DEMO, openRoutine, openTaskMenu),
  createScene(
    'care-routine-task-error',
    DEMO,
    openRoutine,
    pressButton('care:routine.add'),
    pressSave,
  ),
  createScene('care-water', DEMO, cacheWeather(14), openWater),
  createScene('care-water-no-weather', { weather: 'none' }, openWater),
  createScene(
    'care-water-winter',
    { ...DEMO, now: WINTER },
    cacheWeather(-3),
    openWater,
    scrollToText('care:water.winterWarning.title'),
  ),
  createScene('care-picker', DEMO, openWater, openPicker),
  createScene(
    'care-picker-large',
    { scenario: 'large' },
    openRepot,
    openPicker,
  ),
  createScene('care-pests', DEMO, openPests),
  createScene(
    'care-pests-remedies',
    {},
    openPests,
    pressButton('care:pests.avoid.title'),
  ),
  createScene('care-pests-guide', DEMO, openPests, openFirstGuide),
  createScene(
    'care-pests-steps',
    DEMO,
    openPests,
    openFirstGuide,
    tickTasks(2),
  ),
  createScene(
    'care-pests-save',
    DEMO,
    openPests,
    openFirstGuide,
    chooseSecondPlant,
  ),
  createScene(
    'care-sunlight',
    {},
    openSunlight,
    pressRadio('care:sunlight.directions.south'),
    fillField('care:sunlight.distance', '2'),
    scrollToText('care:sunlight.verdicts.good'),
  ),
  createScene(
    'care-sunlight-too-dark',
    DEMO,
    openSunlight,
    pressRadio('care:sunlight.directions.dim'),
    scrollToText('care:sunlight.verdicts.tooDark'),
  ),
  createScene(
    'care-sunlight-error',
    DEMO,
    openSunlight,
    fillField('care:sunlight.distance', '-1'),
    scrollToText('care:sunlight.distance'),
  ),
  createScene('care-repot', DEMO, openRepot),
  createScene(
    'care-repot-now',
    DEMO,
    openRepot,
    chooseSecondPlant,
    ...answerYesThreeTimes,
    scrollToText('care:repot.verdicts.now.title'),
  ),
  createScene(
    'care-repot-save',
    DEMO,
    openRepot,
    chooseSecondPlant,
    pressButton('care:repot.log'),
  ),
  createScene(
    'care-airing',
    DEMO,
    openAiring,
    pressButton('care:airing.add'),
    pressSave,
  ),
  createScene(
    'care-airing-error',
    {},
    scrollToText('care:routine.empty.title'),
    failNextRead,
    openAiring,
  ),
  createScene('care-airing-empty', {}, openAiring),
  createScene(
    'care-airing-denied',
    { ...DEMO, notifications: 'denied' },
    openAiring,
  ),
  createScene(
    'care-airing-edit',
    DEMO,
    openAiring,
    editAiringWindow,
    fillField('care:airing.duration', '200'),
    pressSave,
  ),
];
