import { View } from 'react-native';
import { useItemsInUse } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Button, ButtonRow } from '../../ui/Button';
import { TabScreen } from '../../ui/Screen';
import { layout } from '../../ui/theme';
import { openAdd } from '../navigation';
import { EmptyList } from './EmptyList';
import { ItemList } from './ItemList';

export function ListScreen() {
  const text = useText();
  const hasItems = useItemsInUse().length > 0;
  return (
    <TabScreen>
      {hasItems ? <ItemList /> : <EmptyList />}
      <View style={layout.footer}>
        <ButtonRow>
          <Button
            label={text.list.scan}
            icon="line-scan"
            look="secondary"
            onPress={() => openAdd({ from: 'label' })}
          />
          <Button label={text.common.add} icon="plus" onPress={() => openAdd()} />
        </ButtonRow>
      </View>
    </TabScreen>
  );
}
