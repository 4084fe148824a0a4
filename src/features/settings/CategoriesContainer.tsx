import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/layout';
import { CategoryTile, LinkRow } from '../../components/Row';
import { Screen, Scroll } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { useCategories } from '../../context/settings';
import { categoryLabel } from '../../i18n/categories';
import type { RouteProps } from '../routes';

export function CategoriesContainer({ navigation }: RouteProps<'Categories'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('categories.title')}>
      <Loaded query={useCategories()}>
        {(categories) => (
          <Scroll>
            <Button
              kind="tonal"
              icon="plus"
              label={t('categories.add')}
              onPress={() => navigation.navigate('CategoryForm')}
            />
            <RowGroup>
              {categories.map((category) => (
                <LinkRow
                  key={category.id}
                  icon={<CategoryTile category={category} />}
                  title={categoryLabel(category, categories)}
                  caption={category.builtIn ? t('categories.builtInTag') : undefined}
                  onPress={() => navigation.navigate('CategoryForm', { id: category.id })}
                />
              ))}
            </RowGroup>
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
