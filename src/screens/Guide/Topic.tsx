import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/theme/layout';
import { colours, size, space } from '../../components/theme/tokens';
import { Note } from '../../components/ui/Note';
import { Text } from '../../components/ui/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { formatTopic, type TopicName } from '../../utils/guide/formatTopic';
import { FIGURES } from './pages';

export function Topic({ name }: { name: TopicName }): ReactNode {
  const { heading, body, points, warning } = formatTopic(name, useFormatter());
  const Figure = FIGURES[name];
  return (
    <View style={styles.topic}>
      <Text role="heading" variant="strong" style={styles.heading}>
        {heading}
      </Text>
      {Figure && <Figure />}
      {body && <Text>{body}</Text>}
      {/* The warning precedes the steps that it applies to. */}
      {warning && <Note tone="warn">{warning}</Note>}
      {points?.map((point, index) => (
        <View key={point} accessible style={styles.point}>
          <View style={[layout.centred, styles.number]}>
            <Text variant="label" colour="text">
              {index + 1}
            </Text>
          </View>
          <Text style={layout.fill}>{point}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  topic: { gap: space.m, paddingBottom: space.l },
  heading: { fontSize: 19, lineHeight: 24 },
  point: { flexDirection: 'row', alignItems: 'flex-start', gap: space.m },
  number: {
    minWidth: size.icon,
    minHeight: size.icon,
    borderRadius: size.icon,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.raised,
  },
});
