import { getContrastRatio } from './contrast';

it.each([
  { textColor: '#FFFFFF', backgrounds: ['#000000'], expectedRatio: 21 },
  { textColor: '#777777', backgrounds: ['#FFFFFF'], expectedRatio: 4.48 },
  { textColor: '#FFFFFF', backgrounds: ['#000000', '#FFFFFF77'], expectedRatio: 4.48 },
])('gives $expectedRatio for $textColor on $backgrounds', (example) => {
  expect(getContrastRatio(example.textColor, example.backgrounds)).toBeCloseTo(
    example.expectedRatio,
  );
});
