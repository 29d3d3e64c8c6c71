import { RowBase, type RowContentProps } from './row-base';
import { SwitchTrack } from './switch-track';

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange(value: boolean): void;
}

export function SwitchRow({ value, onValueChange, ...props }: SwitchRowProps) {
  return (
    <RowBase {...props} role="switch" isChecked={value} onPress={() => onValueChange(!value)}>
      <SwitchTrack isOn={value} />
    </RowBase>
  );
}
