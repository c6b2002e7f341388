import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';

import { Button } from '../components/Button';
import { DrinkRow } from '../components/DrinkRow';
import { Sheet } from '../components/Sheet';
import { SkeletonList } from '../components/SkeletonList';
import type { DrinkTemplate } from '../domain/drinks/drink';
import { formatTemplateLabel } from '../domain/drinks/drinkText';
import { WATER } from '../domain/drinks/measures';
import { useDefaultDrinkPub } from '../hooks/useDefaultDrinkPub';
import { useDrinkActions } from '../hooks/useDrinkActions';
import { useListRepeatTemplatesQuery } from '../store/drinks/drinksApi';

interface QuickDrinkSheetProps {
  onClose: () => void;
}

/** Repeats a recent drink in one tap, at the current crawl stop. Open while mounted. */
export function QuickDrinkSheet({ onClose }: QuickDrinkSheetProps) {
  const navigation = useNavigation();
  const { data: templates = [WATER], isLoading } =
    useListRepeatTemplatesQuery();
  const defaultPub = useDefaultDrinkPub();
  const { repeatDrink } = useDrinkActions();

  function handleRepeat(template: DrinkTemplate) {
    onClose();
    repeatDrink(template);
  }

  function openForm() {
    onClose();
    navigation.navigate('DrinkForm');
  }

  return (
    <Sheet
      title="Log a drink"
      subtitle={defaultPub ? `At ${defaultPub.pub.name}` : undefined}
      footer={
        <Button label="Add a new drink" icon={faPlus} onPress={openForm} />
      }
      onClose={onClose}
    >
      {isLoading ? (
        <SkeletonList rowCount={2} />
      ) : (
        templates.map(template => (
          <DrinkRow
            key={formatTemplateLabel(template)}
            drink={template}
            accessibilityLabel={`Log ${formatTemplateLabel(template)}`}
            onPress={() => handleRepeat(template)}
          />
        ))
      )}
    </Sheet>
  );
}
