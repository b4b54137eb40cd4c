import { parseCycleSequences } from './backtest-csv';

const HEADER = 'person_id,cycle_number,cycle_length\n';

test('orders the cycles of each person by cycle_number', () => {
  expect(parseCycleSequences(`${HEADER}a,2,29\nb,1,31\na,1,27\n`)).toEqual([[27, 29], [31]]);
});

test('starts a new sequence at a gap in cycle_number', () => {
  expect(parseCycleSequences(`${HEADER}a,1,27\na,3,29\na,4,30`)).toEqual([[27], [29, 30]]);
});

test.each([
  ['', 'missing columns: person_id, cycle_number, cycle_length'],
  ['person_id,cycle_number\na,1', 'missing columns: cycle_length'],
  [`${HEADER}a,1,27\na,2,long`, 'data row 2: cycle_length must be an integer'],
  [`${HEADER}a,1,0`, 'data row 1: cycle_length must be an integer'],
  [`${HEADER},1,27`, 'data row 1: person_id must not be empty'],
  [`${HEADER}a,1`, 'data row 1: Too few fields'],
  [`${HEADER}a,1,27\na,1,28`, 'person_id a has cycle_number 1 more than once'],
])('rejects %j', (csv, expectedMessage) => {
  expect(() => parseCycleSequences(csv)).toThrow(expectedMessage);
});
