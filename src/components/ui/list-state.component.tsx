import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useErrorMessage } from '@/src/hooks/use-error-message';

import { Button } from './button.component';
import { IconBadge } from './icon-badge.component';
import type { IconName } from './icon.component';
import { RowsSkeleton } from './skeleton.component';
import { Text } from './text.component';

interface MessageProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Replaces the icon. */
  illustration?: ReactNode;
  /** Buttons and notes below the message. */
  children?: ReactNode;
}

type ListStateProps =
  | { status: 'loading'; skeleton?: ReactElement }
  | ({ status: 'empty' } & MessageProps)
  | ({
      status: 'error';
      error: unknown;
      onRetry: () => void;
      isRetrying?: boolean;
    } & Partial<MessageProps>);

function Message({ title, message, icon, illustration, children }: MessageProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="grow items-center justify-center px-9 py-8"
    >
      {illustration ?? (icon && <IconBadge icon={icon} size="large" />)}
      <Text role="heading" variant="title" className="mt-5 text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" color="muted" className="mt-1.5 text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="mt-7 w-full max-w-sm gap-2">{children}</View> : null}
    </ScrollView>
  );
}

/** What a list shows in place of its items. It fills its parent and scrolls at large text sizes. */
export function ListState(props: ListStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  switch (props.status) {
    case 'loading':
      return <View className="flex-1 overflow-hidden">{props.skeleton ?? <RowsSkeleton />}</View>;
    case 'empty':
      return <Message {...props} />;
    case 'error':
      return (
        <Message
          icon={props.icon ?? 'alert-circle-outline'}
          title={props.title ?? t('common.loadFailed')}
          message={props.message ?? getErrorMessage(props.error)}
        >
          <Button
            label={t('common.retry')}
            icon="refresh"
            isLoading={props.isRetrying}
            onPress={props.onRetry}
          />
          {props.children}
        </Message>
      );
  }
}
