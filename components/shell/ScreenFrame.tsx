import { type RouteProp, useIsFocused, useRoute } from '@react-navigation/native';
import { type ReactNode, Suspense } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { DialogHost } from '@/components/ui/DialogHost';
import { EmptyState } from '@/components/ui/EmptyState';
import { BannerContext, Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ParamList } from '@/constants/routes';
import { useWording } from '@/context/appearance';
import { causeOf } from '@/domain/failure';

/** It keeps the page's header, which on a phone is the way to the other modules. */
function Crash({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useWording();
  const { name } = useRoute<RouteProp<ParamList>>();
  return (
    <Page title={t(`routes.${name}`)}>
      <EmptyState
        icon="bandage-outline"
        tone="danger"
        title={t('shell.crashed')}
        text={t('shell.crashedHint', { cause: causeOf(error) })}
      >
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Page>
  );
}

const banner = <SyncBanner />;

/** Around every screen. One that is out of view is unmounted, so a save redraws only what can be seen. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  if (!useIsFocused()) return null;
  return (
    <View role="main" className="flex-1">
      <ErrorBoundary FallbackComponent={Crash}>
        <DialogHost>
          <BannerContext value={banner}>
            <Suspense fallback={<Skeleton />}>{children}</Suspense>
          </BannerContext>
        </DialogHost>
      </ErrorBoundary>
    </View>
  );
}
