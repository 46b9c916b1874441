import type { Formatter } from '../../i18n/Formatter';
import type { Curve } from '../../thermal/Curve';
import { regionTitle } from '../../thermal/Region';
import { buildMetadataSheet, type Metadata } from './buildMetadataSheet';
import { createTemperatureCellBuilder, type Cell, type Sheet } from './Workbook';

/** Builds one sheet per curve with one row per second. A missing sample has empty value cells. */
export function buildCurveSheets(metadata: Metadata, curves: readonly Curve[], format: Formatter): Sheet[] {
  const { t, unitSymbol } = format;
  const buildTemperatureCell = createTemperatureCellBuilder(format);
  const header = [
    t('album.workbook.time'),
    ...(['min', 'max', 'avg'] as const).map((name) => `${t(`instrument.${name}`)} (${unitSymbol})`),
  ];

  const sheets = curves.map(({ region, samples }) => {
    const rows: Cell[][] = [header];
    let nextSecond = samples.at(0)?.second ?? 0;
    for (const { second, minC, maxC, avgC } of samples) {
      while (nextSecond < second) rows.push([nextSecond++]);
      rows.push([
        nextSecond++,
        buildTemperatureCell(minC),
        buildTemperatureCell(maxC),
        buildTemperatureCell(avgC),
      ]);
    }
    return {
      name: region ? regionTitle(region) : t('instrument.wholePicture'),
      rows,
      columnWidths: [12, 15, 15, 15],
    };
  });
  return [...sheets, buildMetadataSheet(metadata, format)];
}
