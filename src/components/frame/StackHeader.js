import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import useAppNavigation from '../../hooks/useAppNavigation';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Row from '../Row';
import Stack from '../Stack';
import ScreenTitle from './ScreenTitle';

export default function StackHeader({ title, subtitle, actions }) {
  const { goBack } = useAppNavigation();
  return (
    <Row style={styles.header}>
      <IconButton icon="arrow-back" label="Back" color="text" onPress={goBack} />
      <Stack gap={0} fill style={styles.titles}>
        <ScreenTitle title={title} />
        {subtitle ? (
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </Stack>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.xs },
  titles: { marginLeft: SPACE.xs },
});
