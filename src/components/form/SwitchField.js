import useFormField from '../../hooks/useFormField';
import SwitchRow from './SwitchRow';

export default function SwitchField({ name, ...switchProps }) {
  return <SwitchRow {...useFormField(name)} {...switchProps} />;
}
