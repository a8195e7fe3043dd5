import { useRef, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import type { Wording } from '@/domain/wording/wording';
import { useToast } from '@/hooks/useToast';
import type { PackProgress } from '@/store/auditPack';

const missingShown = 10;

export function AuditPackCard({ wording }: { wording: Wording }) {
  const { t } = useWording();
  const services = useServices();
  const workspace = useWorkspace();
  const toast = useToast();
  const run = useRef<AbortController>(undefined);
  const [progress, setProgress] = useState<PackProgress>();
  const [missing, setMissing] = useState<string[]>([]);

  async function create() {
    run.current = new AbortController();
    const { signal } = run.current;
    setMissing([]);
    setProgress({ share: 0, path: '' });
    try {
      const { saveAuditPack } = await import('@/store/auditPack');
      const lacking = await saveAuditPack(
        { services, workspace },
        { wording, signal, onProgress: setProgress },
      );
      const detail = lacking.length > 0 ? t('auditPack.lacks', { count: lacking.length }) : undefined;
      setMissing(lacking);
      toast.show({ tone: detail ? 'warning' : 'success', title: t('auditPack.done'), detail });
    } catch (error) {
      if (!signal.aborted) toast.showError(t('auditPack.failed'), error);
    }
    setProgress(undefined);
  }

  return (
    <Card large title={t('auditPack.title')}>
      <View className="-mt-1 flex-row flex-wrap items-center gap-x-6 gap-y-3">
        <Text color="muted" className="shrink grow basis-80">
          {t('auditPack.purpose')}
        </Text>
        <Button variant="primary" icon="archive-outline" label={t('auditPack.create')} onPress={create} />
      </View>
      {progress && (
        <View className="flex-row items-center gap-4">
          <View className="flex-1 gap-1.5">
            <ProgressBar label={t('auditPack.title')} share={progress.share} />
            <Text variant="caption" numberOfLines={1}>
              {progress.path}
            </Text>
          </View>
          <Button variant="link" label={t('common.cancel')} onPress={() => run.current?.abort()} />
        </View>
      )}
      {missing.length > 0 && (
        <Notice
          tone="warning"
          text={[t('auditPack.lacks', { count: missing.length }), ...missing.slice(0, missingShown)].join(
            '\n',
          )}
        />
      )}
    </Card>
  );
}
