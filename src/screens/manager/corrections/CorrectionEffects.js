import { partition } from 'remeda';
import AmountRow from '../../../components/AmountRow';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconBadge from '../../../components/IconBadge';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import { SPACE } from '../../../constants/layout';
import useSalon from '../../../hooks/useSalon';
import { listEffectAreas } from './effectAreas';

function renderArea({ title, icon, hue, rows }) {
  return (
    <Row key={title} gap={SPACE.md} align="flex-start">
      <IconBadge icon={icon} hue={hue} size={36} />
      <Stack gap={2} fill>
        <AppText variant="overline" color="muted">
          {title}
        </AppText>
        {rows.map((row, index) => (
          <AmountRow key={index} {...row} />
        ))}
      </Stack>
    </Row>
  );
}

/** What a correction will do to money, stock, cards, debt and pay. */
export default function CorrectionEffects({ effects }) {
  const { business } = useSalon();
  const [changedAreas, unchangedAreas] = partition(listEffectAreas(effects, business), ({ rows }) => rows.length > 0);

  return (
    <Card title="What will change" role="group" aria-label="What will change">
      {changedAreas.map(renderArea)}
      {unchangedAreas.length > 0 && (
        <AppText variant="caption" color="secondary">
          Unchanged: {unchangedAreas.map(({ title }) => title.toLowerCase()).join(', ')}
        </AppText>
      )}
    </Card>
  );
}
