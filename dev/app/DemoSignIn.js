import Button from '../../src/components/Button';
import ButtonRow from '../../src/components/ButtonRow';
import Card from '../../src/components/Card';
import useAsyncResult from '../../src/hooks/useAsyncResult';
import { signInWithToken } from '../../src/services/authSession';
import { PORTS } from '../environment';
import { DEV_HOST } from './devHost';

async function fetchLogins() {
  const response = await fetch(`http://${DEV_HOST}:${PORTS.outbox}/logins`);
  return response.json();
}

export default function DemoSignIn() {
  const { data: logins = [] } = useAsyncResult('logins', fetchLogins);
  if (logins.length === 0) return null;
  return (
    <Card title="Open the demo salon as">
      <ButtonRow>
        {logins.map(({ label, token }) => (
          <Button key={label} label={label} variant="secondary" isCompact onPress={() => signInWithToken(token)} />
        ))}
      </ButtonRow>
    </Card>
  );
}
