import { MAX_OPML_BYTES } from '@daybrief/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { call } from '../../api/call';
import { useCached } from '../../api/resource';
import { Button, Row, toast } from '../../components';
import { ApiError } from '../../network/error';
import { SPACE } from '../../theme';
import { sources } from '../data';
import { opmlFiles } from './files';
import { startImport, useImport } from './importing';

/** Sending a long list from a slow network takes longer than an ordinary call. */
const UPLOAD_MS = 60_000;

export function OpmlButtons() {
  const hasSources = (useCached(sources) ?? []).length > 0;
  return (
    <Row wrap gap="sm">
      <Button kind="secondary" label="Import OPML" style={styles.button} onPress={importFile} />
      {hasSources && <Button kind="secondary" label="Export OPML" style={styles.button} onPress={exportFile} />}
    </Row>
  );
}

async function importFile(): Promise<void> {
  if (useImport.getState().isRunning) return router.navigate('/modal/import');
  const file = await pickFile().catch(
    (error: Error) => void toast(`That file cannot be imported. ${error.message}`, 'error'),
  );
  if (file === undefined) return;
  void startImport(await call('readOpml', { body: { file } }, { timeoutMs: UPLOAD_MS }));
  router.navigate('/modal/import');
}

/** As base64. Any kind of file may be picked, since phones know no type for OPML. */
async function pickFile(): Promise<string | undefined> {
  const [file] = (await getDocumentAsync({ base64: true })).assets ?? [];
  if ((file?.size ?? 0) > MAX_OPML_BYTES) throw new Error('It is larger than 2 MB.');
  return file && opmlFiles.read(file);
}

async function exportFile(): Promise<void> {
  try {
    await opmlFiles.offer((await call('exportOpml', {}, { quiet: true })).opml);
  } catch (error) {
    toast(error instanceof ApiError ? error.message : 'The file could not be saved.', 'error');
  }
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACE.md } });
