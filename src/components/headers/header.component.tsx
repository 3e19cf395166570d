import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BAR_MAX_FONT_SCALE, FontScaleLimit } from '@/src/components/ui/font-scale-limit';
import { TitleBar } from '@/src/components/ui/title-bar.component';

import { HeaderAction } from './header-action.component';

interface HeaderProps {
  /** Omit it for a header that holds only `children`, such as a search field. */
  title?: string;
  /** `HeaderAction`s. */
  left?: ReactNode;
  right?: ReactNode;
  /** Puts a back button on the left. */
  hasBackButton?: boolean;
}

function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return <HeaderAction label={t('common.back')} icon="chevron-left" onPress={navigation.goBack} />;
}

/** Every page draws its own header. `children` go below the title, with no padding. */
export function Header({
  title,
  left,
  right,
  hasBackButton = false,
  children,
}: PropsWithChildren<HeaderProps>): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View className="bg-header" style={{ paddingTop: insets.top }}>
      {title !== undefined && (
        <View className="px-1 py-1.5">
          <TitleBar
            title={title}
            variant="title"
            color="on-header"
            left={hasBackButton ? <BackButton /> : left}
            right={right}
          />
        </View>
      )}
      <FontScaleLimit value={BAR_MAX_FONT_SCALE}>{children}</FontScaleLimit>
    </View>
  );
}
