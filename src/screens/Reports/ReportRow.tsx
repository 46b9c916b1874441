import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { layout } from '../../components/theme/layout';
import { colours, space } from '../../components/theme/tokens';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Note } from '../../components/ui/Note';
import { ToolButton } from '../../components/ui/ToolButton';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import { checkOutdated, type FindCapture, type Report } from '../../utils/formats/report/Report';
import { formatReportCaption } from '../../utils/formats/report/formatReportCaption';
import { ReportStatus } from './ReportStatus';

const TOOLS = {
  open: { icon: FileText, action: 'open' },
  share: { icon: Share2, action: 'share' },
  upload: { icon: CloudUpload, action: 'upload' },
  retry: { icon: RotateCw, action: 'upload' },
  copyLink: { icon: Link, action: 'copyLink' },
  delete: { icon: Trash2, action: 'delete' },
} as const;

const SERVER_TOOLS = { local: 'upload', uploading: 'upload', uploaded: 'copyLink', failed: 'retry' } as const;

export function ReportRow({ report, findCapture }: { report: Report; findCapture: FindCapture }): ReactNode {
  const navigation = useNavigation();
  const format = useFormatter();
  const { t } = format;
  const { reportJobs, reportDrafts } = useStores();
  const { id, title, uploadState } = report;
  const job = useStore(reportJobs, (jobs) => jobs[id]);
  const hasDraft = useStore(reportDrafts, ({ drafts }) => drafts.some((draft) => draft.id === id));
  const outdated = checkOutdated(report, findCapture);
  const serverTool = uploadState === 'uploaded' && outdated.upload ? 'upload' : SERVER_TOOLS[uploadState];

  return (
    <View role="group" aria-label={title} style={styles.row}>
      <View style={[layout.stack, styles.details]}>
        <ListRow
          aria-label={t('reports.actions.edit', { title })}
          title={title}
          detail={formatReportCaption(report, format)}
          trailing={<Icon icon={Pencil} colour="muted" size={20} />}
          disabled={job?.step === 'deleting'}
          onPress={() => navigation.navigate('ReportBuilder', { reportId: id })}
        />
        <ReportStatus state={uploadState} job={job} />
        {(outdated.pdf || outdated.upload) && (
          <Note tone="warn">{t(`reports.list.${outdated.upload ? 'uploadOutOfDate' : 'outOfDate'}`)}</Note>
        )}
        {hasDraft && <Note>{t('reports.list.unsavedChanges')}</Note>}
      </View>
      <View style={styles.tools}>
        {(['open', 'share', serverTool, 'delete'] as const).map((tool) => (
          <ToolButton
            key={tool}
            icon={TOOLS[tool].icon}
            label={t(`reports.actions.${tool}`)}
            disabled={job !== undefined}
            onPress={() => reportJobs.runAction(TOOLS[tool].action, id)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.xs, borderBottomWidth: 1, borderColor: colours.raised },
  details: { paddingHorizontal: space.l },
  tools: { flexDirection: 'row' },
});
