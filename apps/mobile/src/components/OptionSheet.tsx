import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Language } from '../locales';
import type { OverlayProps } from './Overlay';
import { Row, RowGroup } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface OptionSheetProps<Value> extends OverlayProps {
  message?: string;
  options: readonly { value: Value; label: string; description?: string; leading?: ReactNode; language?: Language }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A list of choices that closes when one is picked. */
export function OptionSheet<Value>({ message, options, value, onChange, ...sheetProps }: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      {message ? <Text color="textMuted">{message}</Text> : null}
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
