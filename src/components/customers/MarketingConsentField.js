import SwitchField from '../form/SwitchField';

export default function MarketingConsentField() {
  return (
    <SwitchField
      name="marketingOptIn"
      label="Agrees to offers and news"
      hint="By SMS or e-mail. Ask before you turn this on."
    />
  );
}
