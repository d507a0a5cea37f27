import { View } from 'react-native';
import { useItemsInUse } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Button, ButtonRow } from '../../ui/Button';
import { Footer } from '../../ui/Screen';
import { layout } from '../../ui/theme';
import { openAdd } from '../item/navigation';
import { EmptyList } from './EmptyList';
import { ItemList } from './ItemList';

export function ListScreen() {
  const text = useText();
  const hasItems = useItemsInUse().length > 0;
  return (
    <View style={layout.fill}>
      {hasItems ? <ItemList /> : <EmptyList />}
      <Footer>
        <ButtonRow>
          <Button
            label={text.list.scan}
            icon="line-scan"
            look="secondary"
            onPress={() => openAdd({ from: 'label' })}
          />
          <Button label={text.common.add} icon="plus" onPress={() => openAdd()} />
        </ButtonRow>
      </Footer>
    </View>
  );
}
