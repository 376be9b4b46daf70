import { filterByText } from './filterByText';

const titles = ['Troféu da Sé', 'Golden boot', 'Golden ball'];

it.each([
  ['TROFEU', ['Troféu da Sé']],
  ['boot golden', ['Golden boot']],
  ['  ', titles],
  ['.*', []],
])('filters by %j', (searchText, expected) => {
  expect(filterByText(titles, searchText, title => title)).toEqual(expected);
});
