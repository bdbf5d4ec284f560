import { searchRecords } from '../search';

const CHOCOLATE = { name: 'Шоколад тёмный с фундуком', barcode: '4600823094017' };
const PRODUCTS = [CHOCOLATE, { name: 'Шоколад молочный', barcode: null }];

test.each(['шоколад темн', 'ФУНДУК  шок', '94017'])(
  '"%s" finds only the dark chocolate',
  (searchText) => {
    expect(searchRecords(PRODUCTS, searchText)).toEqual([CHOCOLATE]);
  },
);

test('regular expression syntax is matched as text', () => {
  expect(searchRecords(PRODUCTS, '.*')).toEqual([]);
});
