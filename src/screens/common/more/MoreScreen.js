import Screen from '../../../components/frame/Screen';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import useMenu from '../../../navigation/useMenu';

export default function MoreScreen() {
  const { member } = useSalon();
  const { openScreen } = useAppNavigation();
  const { sections } = useMenu();
  return (
    <Screen isTab title="More" subtitle={`Signed in as ${member.name}`}>
      {sections.map((section) => (
        <ListCard key={section.title} title={section.title}>
          {section.items.map(({ name, title, icon, hue }) => (
            <ListRow key={name} icon={icon} hue={hue} title={title} onPress={() => openScreen(name)} />
          ))}
        </ListCard>
      ))}
    </Screen>
  );
}
