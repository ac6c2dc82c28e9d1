import NumberInput from './NumberInput';

export default function PercentInput(props) {
  return <NumberInput decimals={3} suffix="%" {...props} />;
}
