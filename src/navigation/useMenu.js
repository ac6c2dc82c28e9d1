import { MENU_SECTIONS, TABS } from '../constants/menu';
import useSalon from '../hooks/useSalon';
import { ROUTES_BY_NAME } from './routes';

/** The tabs and menu sections that the signed-in member may open, with their titles. */
export default function useMenu() {
  const { hasPermission } = useSalon();

  function listPermittedItems(items) {
    return items
      .filter((item) => hasPermission(ROUTES_BY_NAME[item.name].permission))
      .map((item) => ({ ...item, title: ROUTES_BY_NAME[item.name].title }));
  }

  const sections = MENU_SECTIONS.map((section) => ({ ...section, items: listPermittedItems(section.items) }));
  return { tabs: listPermittedItems(TABS), sections: sections.filter((section) => section.items.length > 0) };
}
