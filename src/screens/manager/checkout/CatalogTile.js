import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import { CARD_SURFACE } from '../../../components/Card';
import IconBadge from '../../../components/IconBadge';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { SPACE } from '../../../constants/layout';
import useSalon from '../../../hooks/useSalon';
import { getItemSymbol } from '../../../utils/catalogDisplay';
import { describeCatalogEntry } from './catalogEntries';

export default function CatalogTile({ entry, onPress }) {
  const { formatMoney } = useSalon();
  const { kind, item } = entry;
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <IconBadge {...getItemSymbol(kind, item)} size={44} />
      <AppText variant="rowTitle" numberOfLines={2} style={styles.name}>
        {item.name}
      </AppText>
      <Row justify="space-between" gap={2} wrap>
        <AppText variant="caption" color="secondary">
          {describeCatalogEntry(entry, formatMoney)}
        </AppText>
        <AppText variant="strong" color="accent">
          {formatMoney(item.price)}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { ...CARD_SURFACE, flexGrow: 1, gap: SPACE.xs, padding: 14 },
  name: { flexGrow: 1, marginTop: SPACE.sm },
});
