import { Switch } from 'react-native-paper';

import { useServices } from '../../platform/services';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  icon?: IconName;
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { haptics } = useServices();
  const toggleSwitch = (nextValue: boolean) => {
    haptics.trigger('selection');
    onChange(nextValue);
  };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          accessibilityLabel={rowProps.title}
          hitSlop={12}
          value={isOn}
          onValueChange={toggleSwitch}
        />
      }
    />
  );
}
