import { useState } from 'react';
import Screen from '../../../../components/frame/Screen';
import Grid from '../../../../components/Grid';
import ListCard from '../../../../components/ListCard';
import ListRow from '../../../../components/ListRow';
import QueryView from '../../../../components/QueryView';
import Stack from '../../../../components/Stack';
import { getCategoryIcon } from '../entryDisplay';
import useCashCategories from '../useCashCategories';
import CashCategorySheet from './CashCategorySheet';

const NEW_CATEGORY = { name: '', countsAs: 'expense', active: true };

function getBadge({ isSystem, active }) {
  if (isSystem) return { label: 'Built in', hue: 'grey' };
  return active ? null : { label: 'Hidden', hue: 'orange' };
}

export default function CashCategoriesScreen() {
  const categoriesQuery = useCashCategories();
  const [editedCategory, setEditedCategory] = useState(null);

  function renderGroup({ title, countsAs, hue }) {
    const categories = categoriesQuery.data.filter((category) => category.countsAs === countsAs);
    return (
      <ListCard title={title}>
        {categories.map((category) => (
          <ListRow
            key={category.id}
            icon={getCategoryIcon(category.name)}
            hue={hue}
            title={category.name}
            badge={getBadge(category)}
            onPress={category.isSystem ? undefined : () => setEditedCategory(category)}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <Screen
      title="Categories"
      subtitle="A category decides how an entry counts in profit"
      addAction={{ label: 'New category', onPress: () => setEditedCategory(NEW_CATEGORY) }}
    >
      <QueryView query={categoriesQuery}>
        {() => (
          <Grid>
            {renderGroup({ title: 'Expenses', countsAs: 'expense', hue: 'red' })}
            <Stack>
              {renderGroup({ title: 'Other income', countsAs: 'income', hue: 'green' })}
              {renderGroup({ title: 'Neither income nor expense', countsAs: 'neither', hue: 'blue' })}
            </Stack>
          </Grid>
        )}
      </QueryView>
      {editedCategory && <CashCategorySheet category={editedCategory} onClose={() => setEditedCategory(null)} />}
    </Screen>
  );
}
