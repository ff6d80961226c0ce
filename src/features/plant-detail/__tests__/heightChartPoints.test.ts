import { getChartPoints } from '../heightChartPoints';

it('spaces measurements by date and height', () => {
  expect(
    getChartPoints([
      { on: '2027-04-01', heightCm: 10 },
      { on: '2027-04-02', heightCm: 20 },
      { on: '2027-04-05', heightCm: 15 },
    ]),
  ).toEqual([
    { x: 0, y: 0 },
    { x: 0.25, y: 1 },
    { x: 1, y: 0.5 },
  ]);
});

it('draws a level line for equal measurements of one day', () => {
  const entry = { on: '2027-04-01', heightCm: 10 };
  expect(getChartPoints([entry, entry])).toEqual([
    { x: 0, y: 0.5 },
    { x: 1, y: 0.5 },
  ]);
});
