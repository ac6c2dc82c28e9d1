import AmountRow from '../../../../components/AmountRow';
import Card from '../../../../components/Card';
import { SPACE } from '../../../../constants/layout';

export default function AmountLinesCard({ title, lines }) {
  return (
    <Card title={title} gap={SPACE.sm}>
      {lines.map((line, index) => (
        <AmountRow key={index} {...line} />
      ))}
    </Card>
  );
}
