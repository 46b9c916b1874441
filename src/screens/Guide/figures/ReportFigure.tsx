import type { ReactNode } from 'react';
import { Arrow } from './parts/Arrow';
import { Drawing } from './parts/Drawing';
import { Paper } from './parts/Paper';
import { Thermogram } from './parts/Thermogram';

/** Two captures produce a summary page and two item pages. */
export function ReportFigure(): ReactNode {
  return (
    <Drawing>
      <Thermogram x={18} y={22} width={41} />
      <Thermogram x={18} y={84} width={41} />
      <Arrow points={[74, 80, 104, 80]} />
      <Paper x={120} y={40} summary />
      <Paper x={184} y={40} />
      <Paper x={248} y={40} />
    </Drawing>
  );
}
