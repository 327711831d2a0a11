import {render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {i18n} from '../../i18n/i18n';
import {PriceChart} from './PriceChart';

function renderChart(pricesPaise) {
  render(
    <I18nextProvider i18n={i18n}>
      <PriceChart pricesPaise={pricesPaise} />
    </I18nextProvider>,
  );
}

function getLinePoints() {
  const line = screen.root.find(
    ({type, props}) => type === 'RNSVGPath' && props.stroke,
  );
  return line.props.d
    .slice(1)
    .split('L')
    .map(point => point.split(' ').map(Number))
    .map(([x, y]) => ({x, y}));
}

test('says so when there are no prices', () => {
  renderChart([]);

  expect(screen.getByText('No prices for this period yet.')).toBeOnTheScreen();
});

test.each([
  ['one price', [7_000_00]],
  ['equal prices', [7_000_00, 7_000_00, 7_000_00]],
])('draws a level line for %s', (_description, pricesPaise) => {
  renderChart(pricesPaise);

  const points = getLinePoints();
  expect(points[0].y).toBeGreaterThan(0);
  expect(new Set(points.map(({y}) => y)).size).toBe(1);
  expect(points.at(-1).x).toBeGreaterThan(points[0].x);
});

test('draws 365 rising prices as a rising line', () => {
  renderChart(Array.from({length: 365}, (_, index) => 7_000_00 + index * 100));

  const points = getLinePoints();
  expect(points.filter(({x, y}) => Number.isFinite(x + y))).toHaveLength(365);
  expect(points.at(-1).y).toBeLessThan(points[0].y);
  expect(
    screen.getByLabelText('Buy price per gram, from ₹7,000 to ₹7,364'),
  ).toBeOnTheScreen();
});
