import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Language } from '../locales';
import type { OverlayProps } from './Overlay';
import { Row, RowGroup } from './Row';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> extends OverlayProps {
  options: readonly { value: Value; label: string; description?: string; leading?: ReactNode; language?: Language }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A list of choices that closes when one is picked. */
export function OptionSheet<Value>({ options, value, onChange, ...sheetProps }: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <RowGroup>
          {options.map(({ value: optionValue, ...rowProps }) => (
            <Row
              key={String(optionValue)}
              {...rowProps}
              checked={optionValue === value}
              onPress={() => {
                onChange(optionValue);
                sheetProps.onClose();
              }}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
