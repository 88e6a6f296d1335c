import type { ReactElement } from 'react';
import { BottomSheet } from './BottomSheet';
import { type IconName, IconTile } from './Icon';
import { ItemRow } from './ItemRow';
import type { Action } from './Notice';

export interface MenuAction extends Action {
  icon: IconName;
  subtitle?: string;
  isDestructive?: boolean;
}

interface MenuSheetProps {
  title: string;
  actions: MenuAction[];
  onClose(): void;
}

/** A screen's rarer actions. Calls `onClose` before the chosen action. */
export function MenuSheet({ title, actions, onClose }: MenuSheetProps): ReactElement {
  return (
    <BottomSheet isFlush title={title} onClose={onClose}>
      {actions.map(({ label, subtitle, icon, isDestructive, onPress }) => (
        <ItemRow
          key={label}
          title={label}
          subtitle={subtitle}
          leading={<IconTile name={icon} tone={isDestructive ? 'danger' : 'primary'} />}
          trailing={null}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </BottomSheet>
  );
}
