import { IMPORT_QUESTIONS } from '@bluebell/functions/domain/dataImport/questions';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ChipGroup from '../../../components/ChipGroup';

export default function QuestionCard({ question, answer, onAnswer }) {
  const { formatPrompt, options } = IMPORT_QUESTIONS[question.name];
  return (
    <Card title="One question first">
      <AppText>{formatPrompt(question.example)}</AppText>
      <ChipGroup label="Your answer" options={options} value={answer} onChange={onAnswer} />
    </Card>
  );
}
