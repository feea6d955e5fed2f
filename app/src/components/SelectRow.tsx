import { useState } from 'react';
import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { ListGroup } from './ListGroup';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

interface SelectRowProps<Value> extends Pick<ListRowProps, 'title' | 'icon' | 'tone'> {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** A list row that shows the selected option and opens a sheet to change it. */
export function SelectRow<Value extends string | number>({
  options,
  value,
  onChange,
  ...rowProps
}: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectOption = useAction(async (nextValue: Value) => {
    await onChange(nextValue);
    setIsOpen(false);
  });
  return (
    <>
      <ListRow
        {...rowProps}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={rowProps.title} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={rowProps.title}>
          <ListGroup plain>
            {options.map((option) => (
              <ListRow
                key={option.value}
                title={option.label}
                subtitle={option.description}
                selected={option.value === value}
                onPress={() => selectOption.run(option.value)}
              />
            ))}
          </ListGroup>
        </View>
      </Sheet>
    </>
  );
}
