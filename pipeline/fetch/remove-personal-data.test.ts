import { removePersonalData } from './remove-personal-data';

it.each(['010-0000-0000', '01000000000', '+82-10-0000-0000', 'guide@example.com'])(
  'removes %s',
  (contact) => {
    expect(removePersonalData({ infocenter: `02-000-0000 ${contact}` })).toEqual({
      infocenter: '02-000-0000',
    });
  },
);

it('omits a field that held only a mobile number', () => {
  expect(removePersonalData({ tel: '010-0000-0000' })).toEqual({});
});

it('removes the sentence about an owner from a heritage description', () => {
  const record = { content: '높이는 1.5m이다. 소유자는 3.1 운동가의 후손이다. 보존 상태가 좋다.' };

  expect(removePersonalData(record)).toEqual({ content: '높이는 1.5m이다. 보존 상태가 좋다.' });
});

it('keeps coordinates, timestamps and URLs whose digits resemble a mobile number', () => {
  const record = {
    mapx: '127.0101234567',
    modifiedtime: '20260101234500',
    firstimage: 'https://example.com/01012345678@2x.jpg',
  };

  expect(removePersonalData(record)).toEqual(record);
});
