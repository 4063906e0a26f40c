import { buildMatrix } from '@/domain/matrix';

import { buildEndpoint } from '../builders';

/** The value of `selectValue` for each cell, by risk. */
function mapCells(endpoints, selectValue) {
  return buildMatrix(endpoints).map(({ risk, cells }) => [risk, ...cells.map(selectValue)]);
}

describe('buildMatrix', () => {
  it('has one column per consumer band', () => {
    const [{ cells }] = buildMatrix([]);

    expect(cells.map(({ band }) => band.label)).toEqual(['0', '1–5', '6–20', '21+']);
  });

  it('puts each card in the cell of its risk and band', () => {
    const endpoints = [
      ...[0, 1, 5, 6, 20, 21].map((consumerCount) => buildEndpoint({ risk: 'Low', consumerCount })),
      ...[25, 25, 25].map((consumerCount) => buildEndpoint({ risk: 'Critical', consumerCount })),
    ];

    expect(mapCells(endpoints, (cell) => cell.endpoints.length)).toEqual([
      ['Low', 1, 2, 2, 1],
      ['Medium', 0, 0, 0, 0],
      ['High', 0, 0, 0, 0],
      ['Critical', 0, 0, 0, 3],
    ]);
  });

  it('gives an empty cell the level of its risk and band', () => {
    expect(mapCells([], (cell) => cell.impactLevel)).toEqual([
      ['Low', 'Low', 'Low', 'Medium', 'Medium'],
      ['Medium', 'Low', 'Medium', 'Medium', 'High'],
      ['High', 'Medium', 'Medium', 'High', 'High'],
      ['Critical', 'Medium', 'High', 'High', 'High'],
    ]);
  });

  it.each([
    [['Shipped'], 'Low'],
    [['Shipped', 'Draft'], 'Medium'],
    [['Shipped', 'RolledBack', 'Draft'], 'High'],
  ])('gives a cell with %j cards their highest level, %s', (states, expected) => {
    const endpoints = states.map((state) => buildEndpoint({ risk: 'High', state }));

    expect(buildMatrix(endpoints)[2].cells[0].impactLevel).toBe(expected);
  });
});
