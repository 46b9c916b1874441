import { formatDeviceProperties } from '../../i18n/formatDeviceProperties';
import type { Formatter } from '../../i18n/Formatter';
import { isReliable } from '../../thermal/Conditions';
import type { CaptureHeader } from '../Capture';
import { createTemperatureCellBuilder, type Cell, type Sheet } from './Workbook';

export type Metadata = Pick<CaptureHeader, 'createdAt' | 'device' | 'setup'>;

export function buildMetadataSheet(
  { createdAt, device, setup }: Metadata,
  format: Formatter,
  extraRows: Cell[][] = [],
): Sheet {
  const { t, unitSymbol } = format;
  const { conditions, regions } = setup;
  const buildTemperatureCell = createTemperatureCellBuilder(format);
  const buildEmissivityCells = (value: number): Cell[] =>
    isReliable(value) ? [value] : [value, t('instrument.unreliable')];
  const regionRows = regions.map(({ id, name, type, from, to, emissivity: regionEmissivity }) => [
    id,
    name,
    t(`instrument.shapes.${type}`),
    (type === 'spot' ? [from] : [from, to]).map(({ x, y }) => `(${x}, ${y})`).join(' – '),
    ...buildEmissivityCells(regionEmissivity ?? conditions.emissivity),
  ]);
  const regionHeader = [
    t('album.workbook.region'),
    t('instrument.region.name'),
    t('album.workbook.shape'),
    t('album.workbook.coordinates'),
    t('instrument.conditions.emissivity'),
  ];

  return {
    name: t('album.workbook.metadata'),
    columnWidths: [30, 30, 14, 22, 14],
    rows: [
      [t('album.workbook.start'), createdAt],
      [t('settings.unit'), unitSymbol],
      ...formatDeviceProperties(device, format),
      [],
      [t('instrument.conditions.emissivity'), ...buildEmissivityCells(conditions.emissivity)],
      [`${t('instrument.conditions.distance')} (m)`, conditions.distanceM],
      [
        `${t('instrument.conditions.reflected')} (${unitSymbol})`,
        buildTemperatureCell(conditions.reflectedTempC),
      ],
      [`${t('instrument.conditions.air')} (${unitSymbol})`, buildTemperatureCell(conditions.airTempC)],
      [`${t('instrument.conditions.humidity')} (%)`, conditions.humidityPct],
      ...(regions.length > 0 ? [[], regionHeader, ...regionRows] : []),
      ...extraRows,
    ],
  };
}
