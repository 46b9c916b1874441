import { range } from 'd3-array';
import type { Formatter } from '../../i18n/Formatter';
import { orientedSize } from '../../imaging/orientation';
import type { Scene } from '../../imaging/Scene';
import { createViewport } from '../../imaging/viewport';
import { celsiusOf } from '../../thermal/Reading';
import { regionTitle } from '../../thermal/Region';
import type { Statistics } from '../../thermal/Statistics';
import type { Capture } from '../Capture';
import { buildMetadataSheet } from './buildMetadataSheet';
import { createTemperatureCellBuilder, type Cell, type Sheet } from './Workbook';

/** Builds a sheet with one temperature cell per pixel, in display orientation. */
export function buildPixelSheets(photo: Capture, scene: Scene, format: Formatter): Sheet[] {
  const { t } = format;
  const { frame, thermometer, measurement, setup } = scene;
  const buildTemperatureCell = createTemperatureCellBuilder(format);
  const size = orientedSize(frame, scene.look.orientation);
  const viewport = createViewport(scene, size);
  const rows = range(size.height).map((row) =>
    range(size.width).map((column) => {
      const { x, y } = viewport.toSensor({ x: column + 0.5, y: row + 0.5 });
      return buildTemperatureCell(celsiusOf(thermometer.read(frame.raw[y * frame.width + x])));
    }),
  );

  const buildSummaryRow = (title: string, { min, max, avg }: Statistics): Cell[] => [
    title,
    ...[min.reading, max.reading, avg].map((reading) => buildTemperatureCell(celsiusOf(reading))),
  ];
  return [
    { name: t('album.workbook.temperatures'), rows },
    buildMetadataSheet({ ...photo, setup }, format, [
      [],
      [t('album.workbook.region'), t('instrument.min'), t('instrument.max'), t('instrument.avg')],
      buildSummaryRow(t('instrument.wholePicture'), measurement.frame),
      ...measurement.regions.map((statistics) => buildSummaryRow(regionTitle(statistics.region), statistics)),
      [],
      [t('album.notes.note'), photo.note],
      [t('album.workbook.layout')],
    ]),
  ];
}
