import type { Box } from '@hunting/core/geometry';
import { groundSummarySchema } from '@hunting/core/grounds';
import { type ReactElement, useState } from 'react';
import { STAFF_GROUNDS } from '../../../api/resources/grounds/register';
import { ListBesideMap } from '../../../components/map/ListBesideMap';
import {
  Card,
  Chips,
  List,
  Screen,
  SearchBar,
  SkeletonCards,
  Text,
  useHeaderButton,
  useSearch,
} from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { usePagedList } from '../../../hooks/data/useLive';
import { useAtDesk } from '../../../hooks/ui/useAtDesk';
import { strings } from '../../../i18n';
import { type Choice, RegisterMap } from './RegisterMap';
import { styles } from './styles';

const { browse: words, picker, register } = strings.grounds;

export function GroundRegisterScreen({
  navigation,
}: ScreenProps<'GroundRegister'>): ReactElement {
  const atDesk = useAtDesk();
  const { query, bar } = useSearch();
  const [pane, setPane] = useState<'list' | 'map'>('list');
  const [chosen, setChosen] = useState<Choice>();
  const [fitBox, setFitBox] = useState<Box>();
  const grounds = usePagedList({
    path: STAFF_GROUNDS,
    query: { q: query },
    item: groundSummarySchema,
  });
  const importing = {
    label: register.title,
    icon: 'file-import-outline',
    onPress: () => navigation.navigate('RegisterImport'),
  } as const;
  useHeaderButton(importing);

  const list = (
    <List
      source={grounds}
      items={grounds.items}
      extraData={chosen}
      toolbar={<SearchBar label={words.search} {...bar} />}
      after={grounds.loadingMore && <SkeletonCards count={1} />}
      empty={
        query
          ? { title: picker.noMatch, message: picker.noMatchHint }
          : { illustration: 'map', title: words.none, action: importing }
      }
      renderItem={(ground) => (
        <Card
          gap="xs"
          style={ground.id === chosen?.id && styles.chosenCard}
          onPress={() => {
            setChosen(ground);
            setFitBox(ground.bbox);
            setPane('map');
          }}
        >
          <Text variant="strong">{ground.name}</Text>
          <Text variant="caption">
            {words.details(ground.registry_code, ground.area_ha)}
          </Text>
        </Card>
      )}
    />
  );
  const map = (
    <RegisterMap chosen={chosen} fitBox={fitBox} onChoose={setChosen} />
  );

  return atDesk ? (
    <Screen wide scroll={false}>
      <ListBesideMap list={list} map={map} />
    </Screen>
  ) : (
    <Screen
      scroll={false}
      toolbar={
        <Chips
          label={register.show}
          value={pane}
          onChange={setPane}
          options={[
            {
              value: 'list',
              label: words.asList,
              icon: 'format-list-bulleted',
            },
            { value: 'map', label: words.asMap, icon: 'map-outline' },
          ]}
        />
      }
    >
      {pane === 'list' ? list : map}
    </Screen>
  );
}
