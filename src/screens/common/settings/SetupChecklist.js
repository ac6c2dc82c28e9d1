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

const DONE_ROW_PROPS = { icon: 'checkmark', hue: 'green', badge: { label: 'Done', hue: 'green' } };

export default function SetupChecklist() {
  const { openScreen } = useAppNavigation();
  const saveBusiness = useCommand('saveBusiness');
  const steps = useSetupSteps();
  if (!steps) return null;

  const doneCount = steps.filter((step) => step.isDone).length;
  const isComplete = doneCount === steps.length;
  const hideAction = {
    label: 'Hide',
    isWrite: true,
    isAllowedWhenReadOnly: true,
    isBusy: saveBusiness.isBusy,
    onPress: () => saveBusiness.run({ isSetupHidden: true }),
  };

  function renderStep({ route, params, icon, title, isDone }) {
    if (isDone) return <ListRow key={route} title={title} {...DONE_ROW_PROPS} />;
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
          {steps.map(renderStep)}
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
