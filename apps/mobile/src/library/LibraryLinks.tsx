import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../components';
import { SPACE } from '../theme';

export function LibraryLinks() {
  return (
    <Row wrap gap="sm" style={styles.links}>
      <Button
        kind="secondary"
        icon="search"
        label="Search"
        style={styles.link}
        onPress={() => router.navigate('/search')}
      />
      <Button
        kind="secondary"
        icon="bookmark-border"
        label="Saved"
        style={styles.link}
        onPress={() => router.navigate('/saved')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  link: { flexGrow: 1 },
});
