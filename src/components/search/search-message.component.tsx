import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { IconBadge, type IconName, Text } from '@/src/components/ui';

interface SearchMessageProps {
  title: string;
  message?: string;
  /** Without it, the message is compact enough to stand above a grid. */
  icon?: IconName;
}

/** Unlike a `ListState` it sits at the top, because the keyboard covers the middle of this page. */
export function SearchMessage({
  title,
  message,
  icon,
  children,
}: PropsWithChildren<SearchMessageProps>): ReactElement {
  return (
    <View className={`items-center px-9 ${icon ? 'pb-4 pt-14' : 'pt-1'}`}>
      {icon && <IconBadge icon={icon} size="large" />}
      <Text
        role="heading"
        variant="title"
        numberOfLines={4}
        className="mt-5 max-w-full text-center"
      >
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" color="muted" className="mb-2 mt-1.5 text-center">
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
