import { PLAN_LIMITS } from '@daybrief/contract';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { Button, Card, EmptyState, ProgressBar, ReasonRow, Screen, Text } from '../../components';
import { goBack, openUpgrade } from '../../navigation/navigate';
import { usePlan } from '../../session/store';
import { SPACE } from '../../theme';
import { continueImport, retryImport, useImport } from './importing';
import { countOf, type Line, reportLines } from './report';

export function ImportScreen() {
  const { entries, isRunning } = useImport();
  const done = (
    <Button kind={isRunning ? 'secondary' : 'primary'} label={isRunning ? 'Hide' : 'Done'} onPress={goBack} />
  );
  return (
    <Screen title="Import" leading="close" footer={done}>
      {entries.length === 0 ? (
        <EmptyState icon="rss-feed" title="Nothing to import" body="Choose an OPML file under Sources." />
      ) : (
        <FlashList
          data={reportLines(entries)}
          tabIndex={0}
          maintainVisibleContentPosition={{ disabled: true }}
          getItemType={(line) => ('heading' in line ? 'heading' : 'feed')}
          ListHeaderComponent={Summary}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => <ReportLine line={item} />}
        />
      )}
    </Screen>
  );
}

function Summary() {
  const { entries, isRunning, interruption } = useImport();
  const plan = usePlan();
  const total = entries.length;
  const checked = total - countOf(entries, undefined);
  const unfitting = countOf(entries, 'no_room');
  const isOver = !isRunning && checked === total;
  const canRetry = unfitting > 0 || entries.some(({ feedUrl, result }) => feedUrl && result?.outcome === 'failed');
  return (
    <Card>
      <Text role="heading" variant="sheetTitle" aria-live="polite">
        {isOver ? `Added ${countOf(entries, 'added')}` : `Checked ${checked}`} of {total}{' '}
        {total === 1 ? 'feed' : 'feeds'}
      </Text>
      {!isOver && <ProgressBar label="Importing" fraction={checked / total} />}
      {interruption && (
        <>
          <Text color="danger">The import stopped. {interruption}</Text>
          <Button kind="secondary" label="Continue" onPress={continueImport} />
        </>
      )}
      {isOver && unfitting > 0 && (
        <Text color="inkSoft">
          {unfitting} did not fit: your plan holds {PLAN_LIMITS[plan].maxPastedFeeds} pasted feeds, and the first in the
          file were taken.
        </Text>
      )}
      {isOver && unfitting > 0 && plan === 'free' && (
        <Button kind="secondary" label="See the paid plan" onPress={() => openUpgrade('limit_feeds')} />
      )}
      {isOver && canRetry && <Button kind="secondary" label="Try the rest again" onPress={retryImport} />}
    </Card>
  );
}

function ReportLine({ line }: { line: Line }) {
  return 'heading' in line ? (
    <Text role="heading" variant="sectionLabel" color="accent" style={styles.heading}>
      {line.heading}
    </Text>
  ) : (
    <View style={styles.line}>
      <ReasonRow title={line.title} reason={line.detail} color={line.isProblem ? 'danger' : 'inkSoft'} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.lg },
  heading: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xl, paddingBottom: SPACE.xs },
  line: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm },
});
