import { extendSelection } from './range-selection';

const openSelection = { startDate: '2027-04-03', endDate: null };

it('ends an open selection on a later date', () => {
  expect(extendSelection(openSelection, '2027-04-09')).toEqual({ ...openSelection, endDate: '2027-04-09' });
});

it('restarts on an earlier date', () => {
  expect(extendSelection(openSelection, '2027-04-01')).toEqual({ startDate: '2027-04-01', endDate: null });
});

it('restarts a complete selection', () => {
  const selection = { ...openSelection, endDate: '2027-04-09' };

  expect(extendSelection(selection, '2027-04-20')).toEqual({ startDate: '2027-04-20', endDate: null });
});
