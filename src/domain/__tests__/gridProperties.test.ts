import * as fc from 'fast-check';

import {
  computeGridLayout,
  computeNaturalSize,
  HEADER_HEIGHT_DP,
  LABEL_HEIGHT_DP,
} from '../gridLayout';
import { PROPERTY_OPTIONS, styleArbitrary } from './arbitraries';

const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 1000 };

function assertForAnyLayout(minSizeDp, assertLayout) {
  const lengthArbitrary = fc.integer({ min: minSizeDp, max: 600 });
  const sizeArbitrary = fc.record({ widthDp: lengthArbitrary, heightDp: lengthArbitrary });
  fc.assert(
    fc.property(styleArbitrary, sizeArbitrary, fc.nat(200), (style, size, appCount) => {
      assertLayout(computeGridLayout(style, size, appCount), { size, appCount });
    }),
    OPTIONS,
  );
}

test('the layout fits any widget that has room for one icon', () => {
  assertForAnyLayout(24, (layout, { size }) => {
    const measureAxis = (cellCount, cellSizeDp) =>
      2 * layout.paddingDp + cellCount * (cellSizeDp + layout.spacingDp) - layout.spacingDp;
    const rowHeightDp = layout.iconSizeDp + (layout.showLabels ? LABEL_HEIGHT_DP : 0);
    const gridHeightDp = size.heightDp - (layout.showHeader ? HEADER_HEIGHT_DP : 0);
    expect(measureAxis(layout.columnCount, layout.iconSizeDp)).toBeLessThanOrEqual(size.widthDp);
    expect(measureAxis(layout.rowCount, rowHeightDp)).toBeLessThanOrEqual(gridHeightDp);
  });
});

test('icons are never under 24 dp', () => {
  assertForAnyLayout(0, (layout) => expect(layout.iconSizeDp).toBeGreaterThanOrEqual(24));
});

test('every app has a cell or is counted by an overflow tile that has one', () => {
  assertForAnyLayout(0, (layout, { appCount }) => {
    const usedCellCount = layout.visibleAppCount + (layout.overflowCount > 0 ? 1 : 0);
    expect(layout.visibleAppCount + layout.overflowCount).toBe(appCount);
    expect(usedCellCount).toBeLessThanOrEqual(layout.columnCount * layout.rowCount);
  });
});

test('a style is drawn exactly at its natural size', () => {
  fc.assert(
    fc.property(styleArbitrary, (style) => {
      const { columns, rows, iconSizeDp, spacingDp, paddingDp, showHeader, showLabels } = style;
      expect(computeGridLayout(style, computeNaturalSize(style), 0)).toMatchObject({
        columnCount: columns,
        rowCount: rows,
        iconSizeDp,
        spacingDp,
        paddingDp,
        showHeader,
        showLabels,
      });
    }),
    OPTIONS,
  );
});
