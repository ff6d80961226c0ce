import { fireEvent, screen } from '@testing-library/react-native';
import { insertSampleGarden } from '../../../dev/sampleGardens';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderApp } from '../../../dev/testing/renderApp';
import { chooseOption, pressButton } from '../../../dev/testing/userActions';

async function visitScreensThatReadEvents() {
  await pressButton('Water all');
  await pressButton('Undo');
  await pressButton(/Round-leaf calathea/);
  await screen.findByText('The biggest leaf so far has opened.');
  await pressButton('Back');
  await chooseOption('Calendar');
  await chooseOption(/^Wednesday 7 April/);
  await screen.findByText('Watered · Study');
  fireEvent.press(screen.getByRole('tab', { name: 'Care' }));
  await screen.findByText('Water Big Moss');
}

it('reaches the events table only through an index with a key', async () => {
  const services = await createTestServices();
  await insertSampleGarden(services, 'demo');
  services.database.clearStatements();
  await renderApp(services);
  await visitScreensThatReadEvents();

  const accessPaths = [];
  for (const { sql, params } of [...services.database.statements]) {
    if (sql.includes('care_events')) {
      const plan = await services.database.query(
        `EXPLAIN QUERY PLAN ${sql}`,
        params,
      );
      accessPaths.push(
        ...plan
          .map(row => row.detail)
          .filter(detail => detail.includes('care_events')),
      );
    }
  }
  const keyedSearch =
    /^SEARCH .*\((id=\?|plant_id=\?|type=\? AND at>\? AND at<\?)/;
  expect(accessPaths.length).toBeGreaterThan(5);
  expect(accessPaths.filter(detail => !keyedSearch.test(detail))).toEqual([]);
});
