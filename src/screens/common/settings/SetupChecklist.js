import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import ProgressBar from '../../../components/ProgressBar';
import Stack from '../../../components/Stack';
import { SPACE } from '../../../constants/layout';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCommand from '../../../hooks/useCommand';
import useSetupSteps from './useSetupSteps';

export default function SetupChecklist() {
  const { openScreen } = useAppNavigation();
  const saveBusiness = useCommand('saveBusiness');
  const steps = useSetupSteps();
  if (!steps) return null;

  const remainingSteps = steps.filter((step) => !step.isDone);
  const doneCount = steps.length - remainingSteps.length;
  const isComplete = remainingSteps.length === 0;
  const hideAction = {
    label: 'Hide',
    isWrite: true,
    isAllowedWhenReadOnly: true,
    isBusy: saveBusiness.isBusy,
    onPress: () => saveBusiness.run({ isSetupHidden: true }),
  };

  function renderStep({ route, params, icon, title }) {
    return <ListRow key={route} title={title} icon={icon} isWrite onPress={() => openScreen(route, params)} />;
  }

  return (
    <Card title={isComplete ? 'You are all set up' : 'Get set up'} action={hideAction} gap={SPACE.sm}>
      <ProgressBar label="Set-up progress" fraction={doneCount / steps.length} />
      <AppText variant="caption" color="secondary">
        {doneCount} of {steps.length} done
      </AppText>
      {!isComplete && (
        <Stack gap={0}>
          {remainingSteps.map(renderStep)}
          <Button
            label="Import from another system"
            icon="cloud-upload"
            variant="link"
            isWrite
            onPress={() => openScreen('Import')}
          />
        </Stack>
      )}
    </Card>
  );
}
