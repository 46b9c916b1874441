import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { useFormatter } from '../../hooks/useFormatter';
import { formatReportCaption } from '../../utils/formats/report/formatReportCaption';
import type { Report } from '../../utils/formats/report/Report';

interface Props {
  reports: readonly Report[];
  onChoose: (id: string) => void;
  onClose: () => void;
}

export function ExistingReportSheet({ reports, onChoose, onClose }: Props): ReactNode {
  const format = useFormatter();
  return (
    <Sheet title={format.t('reports.builder.toExisting')} onClose={onClose}>
      <View>
        {reports.map((report) => (
          <ListRow
            key={report.id}
            title={report.title}
            detail={formatReportCaption(report, format)}
            onPress={() => onChoose(report.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
