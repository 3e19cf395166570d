import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Icon, IconBadge, type IconName, Text } from '@/src/components/ui';

import type { SaveCounts } from './share-form';
import type { GetText } from './strings';

interface StatusViewProps {
  icon: IconName;
  title: string;
  details: string[];
  isFailure?: boolean;
}

function StatusView({ icon, title, details, isFailure }: StatusViewProps): ReactElement {
  return (
    <View role="status" className="items-center gap-2 px-6 py-8">
      <IconBadge icon={icon} size="large" isDanger={isFailure} />
      <Text variant="title" className="pt-2 text-center">
        {title}
      </Text>
      {details.map(detail => (
        <Text key={detail} variant="secondary" color="muted" className="text-center">
          {detail}
        </Text>
      ))}
    </View>
  );
}

export function SavedView({
  counts,
  getText,
}: {
  counts: SaveCounts;
  getText: GetText;
}): ReactElement {
  const { saved, duplicate, tags } = counts;
  if (saved === 0) {
    const details = tags > 0 ? [getText('duplicate.tagsAdded')] : [];
    return <StatusView icon="heart" title={getText('duplicate.title')} details={details} />;
  }
  const detail = duplicate > 0 ? getText('saved.mixed', saved, duplicate) : getText('saved.detail');
  return <StatusView icon="check" title={getText('saved.title')} details={[detail]} />;
}

interface RefusedViewProps {
  refusals: string[];
  getText: GetText;
  onClose(): void;
}

export function RefusedView({ refusals, getText, onClose }: RefusedViewProps): ReactElement {
  return (
    <>
      <StatusView
        isFailure
        icon="alert-outline"
        title={getText('refused.title')}
        details={refusals}
      />
      <Button className="mx-4" label={getText('close')} onPress={onClose} />
    </>
  );
}

export function ErrorText({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" className="flex-row gap-1.5 px-4">
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <Text variant="caption" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
