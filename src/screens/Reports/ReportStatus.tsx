import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { layout } from '../../components/theme/layout';
import { colours } from '../../components/theme/tokens';
import { Icon } from '../../components/ui/Icon';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useFormatter } from '../../hooks/useFormatter';
import type { ReportJob } from '../../store/reports/ReportJob';
import type { Report } from '../../utils/formats/report/Report';

const STATES = {
  local: { icon: Smartphone, colour: 'muted' },
  uploading: { icon: CloudUpload, colour: 'muted' },
  uploaded: { icon: CloudCheck, colour: 'accent' },
  failed: { icon: CloudAlert, colour: 'danger' },
} as const;

/** Shows the progress of `job`, or the upload `state` if no job is running. */
export function ReportStatus({ state, job }: { state: Report['uploadState']; job?: ReportJob }): ReactNode {
  const { t } = useFormatter();
  const statusText = job ? t(`reports.steps.${job.step}`) : t(`reports.states.${state}`);
  return (
    <View style={layout.row}>
      {job ? (
        <ActivityIndicator aria-hidden size={20} color={colours.accent} />
      ) : (
        <Icon {...STATES[state]} size={20} />
      )}
      <Text
        aria-live="polite"
        variant="label"
        colour={job ? 'text' : STATES[state].colour}
        style={layout.shrink}
      >
        {statusText}
      </Text>
      <View style={layout.fill}>
        {job?.fraction !== undefined && <ProgressBar label={statusText} fraction={job.fraction} />}
      </View>
    </View>
  );
}
