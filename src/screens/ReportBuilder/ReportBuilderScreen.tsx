import type { StackScreenProps } from '@react-navigation/stack';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Note } from '../../components/ui/Note';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { ToolButton } from '../../components/ui/ToolButton';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import type { ReportAction } from '../../store/reports/reportJobs';
import { validateDraft } from '../../utils/formats/report/validateDraft';
import { REPORT_LIMITS } from '../../utils/formats/report/ReportContent';
import { TEXT_FIELDS } from '../../utils/formats/report/ReportDraft';
import type { Routes } from '../routes';
import { ExistingReportSheet } from './ExistingReportSheet';
import { ItemEditor } from './ItemEditor';

export function ReportBuilderScreen({
  navigation,
  route,
}: StackScreenProps<Routes, 'ReportBuilder'>): ReactNode {
  const id = route.params.reportId;
  const format = useFormatter();
  const { t } = format;
  const { notices, reports, reportDrafts, reportJobs } = useStores();
  const savedReports = useStore(reports, (state) => state.reports);
  const form =
    useStore(reportDrafts, ({ drafts }) => drafts.find((draft) => draft.id === id)) ??
    reportDrafts.getForm(id);
  const [resumedId] = useState(form.edited && id);
  const [sheetOpen, setSheetOpen] = useState(false);
  const { text, errors } = validateDraft(form, format);
  const isNew = !savedReports.some((report) => report.id === id);

  /** Saves the draft, then runs `action`. The Reports screen shows its progress. */
  async function saveAndRun(action: ReportAction): Promise<void> {
    if (!(await reportDrafts.saveDraft(id))) return;
    notices.showInfo(({ t }) => t('reports.builder.saved'));
    navigation.popTo('Reports');
    await reportJobs.runAction(action, id);
  }

  async function confirmDiscard(): Promise<void> {
    const confirmed = await notices.requestConfirmation({
      title: t('reports.builder.discardTitle'),
      message: t('reports.builder.discardMessage'),
      confirm: t('reports.builder.discard'),
      danger: true,
    });
    if (!confirmed) return;
    navigation.goBack();
    await reportDrafts.discardDraft(id);
  }

  function addToReport(reportId: string): void {
    setSheetOpen(false);
    reportDrafts.transferItems(id, reportId);
    navigation.setParams({ reportId });
  }

  return (
    <Screen
      scrollable
      title={t(isNew ? 'reports.newReport' : 'reports.editReport')}
      actions={
        (form.edited || (isNew && form.items.length > 0)) && (
          <IconButton icon={Trash2} label={t('reports.builder.discard')} onPress={confirmDiscard} />
        )
      }
      footer={
        <>
          <ToolButton
            icon={Share2}
            label={t('reports.actions.share')}
            disabled={!text}
            onPress={() => saveAndRun('share')}
          />
          <ToolButton
            icon={CloudUpload}
            label={t('reports.actions.upload')}
            disabled={!text}
            onPress={() => saveAndRun('upload')}
          />
          <View style={styles.save}>
            <Button
              kind="primary"
              label={t('reports.builder.save')}
              disabled={!text}
              onPress={() => saveAndRun('print')}
            />
          </View>
        </>
      }
      overlay={
        sheetOpen && (
          <ExistingReportSheet
            reports={savedReports}
            onChoose={addToReport}
            onClose={() => setSheetOpen(false)}
          />
        )
      }
    >
      {resumedId === id && <Note>{t('reports.builder.resumed')}</Note>}
      {isNew && savedReports.length > 0 && form.items.length > 0 && (
        <ListRow icon={FilePlus} title={t('reports.builder.toExisting')} onPress={() => setSheetOpen(true)} />
      )}
      {TEXT_FIELDS.map((field) => (
        <TextField
          key={field}
          label={t(`reports.fields.${field}`)}
          value={form[field]}
          error={errors[field]}
          autoCorrect={field === 'title'}
          onChangeText={(value) => reportDrafts.updateDraft(id, { [field]: value })}
        />
      ))}
      <Text role="heading" variant="strong">
        {t('reports.builder.captures', { number: form.items.length, limit: REPORT_LIMITS.items })}
      </Text>
      {errors.items && <Note tone={form.items.length > 0 ? 'danger' : 'muted'}>{errors.items}</Note>}
      {form.items.map((item, index) => (
        <ItemEditor
          key={item.captureId}
          reportId={id}
          item={item}
          index={index}
          isLast={index === form.items.length - 1}
          error={errors[`items.${index}.comment`]}
        />
      ))}
      <Button
        icon={Plus}
        label={t('reports.builder.add')}
        disabled={form.items.length >= REPORT_LIMITS.items}
        onPress={() => navigation.navigate('CapturePicker', { reportId: id })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ save: { flex: 2 } });
