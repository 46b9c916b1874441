import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Preview } from '../../components/album/Preview';
import { layout } from '../../components/theme/layout';
import { colours, radius, space } from '../../components/theme/tokens';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { useFormatter } from '../../hooks/useFormatter';
import { useStores } from '../../hooks/useStores';
import type { ReportItem } from '../../utils/formats/report/Report';
import { formatCaptureTitle } from '../../utils/i18n/formatCaptureTitle';
import { TemperatureTable } from './TemperatureTable';

interface Props {
  reportId: string;
  item: ReportItem;
  index: number;
  isLast: boolean;
  error?: string;
}

/** Memoized, so a keystroke renders only the edited item. */
export const ItemEditor = memo(function ItemEditor({
  reportId,
  item,
  index,
  isLast,
  error,
}: Props): ReactNode {
  const { album, notices, reportDrafts } = useStores();
  const format = useFormatter();
  const { t } = format;
  const capture = useStore(album, () => album.findCapture(item.captureId));
  const number = index + 1;

  async function removeItem(): Promise<void> {
    if (item.comment.trim() !== '') {
      const confirmed = await notices.requestConfirmation({
        title: t('reports.builder.removeTitle'),
        message: t('reports.builder.removeMessage'),
        confirm: t('reports.builder.removeConfirm'),
        danger: true,
      });
      if (!confirmed) return;
    }
    reportDrafts.removeItem(reportId, item.captureId);
  }

  return (
    <View role="group" aria-label={t('reports.builder.item', { number })} style={styles.item}>
      <View style={layout.row}>
        {capture && <Preview capture={capture} style={styles.preview} />}
        <View style={layout.fill}>
          <Text variant="strong">{t('reports.builder.item', { number })}</Text>
          {capture && <Text variant="label">{formatCaptureTitle(capture, format)}</Text>}
          <View style={styles.actions}>
            <IconButton
              icon={ArrowUp}
              label={t('reports.builder.moveUp', { number })}
              disabled={index === 0}
              onPress={() => reportDrafts.moveItem(reportId, index, index - 1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t('reports.builder.moveDown', { number })}
              disabled={isLast}
              onPress={() => reportDrafts.moveItem(reportId, index, index + 1)}
            />
            <IconButton icon={X} label={t('reports.builder.remove', { number })} onPress={removeItem} />
          </View>
        </View>
      </View>
      {capture && <TemperatureTable capture={capture} />}
      <TextField
        multiline
        label={t('reports.builder.commentOn', { number })}
        value={item.comment}
        error={error}
        onChangeText={(comment) => reportDrafts.setComment(reportId, item.captureId, comment)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  item: { gap: space.m, padding: space.m, borderRadius: radius.control, backgroundColor: colours.surface },
  preview: { width: 78, height: 104, marginRight: space.xs, borderRadius: radius.plate },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
