import { clsx } from 'clsx';
import { ScrollView, View } from 'react-native';

import { ApprovalLine } from '@/components/approvals/ApprovalLine';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuHeading } from '@/components/ui/Menu';
import { PageHeader } from '@/components/ui/Page';
import { Tag } from '@/components/ui/Tag';
import { VirtualList } from '@/components/ui/VirtualList';
import { RecordDetail } from '@/components/workbench/detail/RecordDetail';
import { idOf } from '@/components/workbench/list/RecordList';
import { DraftMark, RowButton, RowText } from '@/components/workbench/list/Row';
import { routes } from '@/constants/routes';
import { useTextScale, useWidth, useWording } from '@/context/appearance';
import { scopeSubject } from '@/domain/approvals/approval';
import { approvalsOf } from '@/domain/approvals/standing';
import { mayAdd } from '@/domain/permissions/grants';
import { type ScopeVersion, scopeVersionsOf } from '@/domain/scope/scope';
import { useActor } from '@/hooks/useActor';
import { useHasDraft } from '@/hooks/useHasDraft';
import { useIsms } from '@/hooks/useIsms';
import { useListKeys } from '@/hooks/useListKeys';
import { useParams } from '@/hooks/useParams';
import { useShortcut } from '@/hooks/useShortcut';

import { ScopeForm } from './ScopeForm';
import { ScopeVersionPane } from './ScopeVersionPane';
import { useVersionWords } from './useVersionWords';

/** Stands in the address for the scope that can be edited, as against one of its saved versions. */
const current = 'current';

export function ScopeScreen() {
  const { t } = useWording();
  const { records } = useIsms();
  const actor = useActor();
  const isPhone = useWidth() === 'phone';
  const textScale = useTextScale();
  const inWords = useVersionWords();
  const [params, setParams] = useParams();
  const select = (version?: string) => setParams({ version });

  const scope = records.get('scope', 'scope');
  const versions = scopeVersionsOf(records);
  const approvals = approvalsOf(scopeSubject, records);
  const version = records.get('scopeVersions', params.version);
  const isBegun = useHasDraft('scope', 'scope') || scope !== undefined || params.version !== undefined;
  const showsDetail = isPhone ? params.version !== undefined : isBegun;

  useShortcut(mayAdd(actor, 'scope') ? 'new' : undefined, () => select(current));
  useListKeys([{ id: current }, ...versions], idOf, params.version ?? current, select);

  const renderVersion = (each: ScopeVersion) => {
    const { title, saved, by } = inWords(each);
    return (
      <RowButton selected={each === version} onPress={() => select(each.id)}>
        <RowText title={title} caption={[saved, by]}>
          {approvals.some((approval) => approval.version === each.version) && (
            <Tag tone="success" label={t('approvals.standings.approved')} />
          )}
        </RowText>
      </RowButton>
    );
  };

  return (
    <View className="flex-1 flex-row bg-canvas">
      <View
        role="region"
        aria-label={t('scope.many')}
        className={clsx(
          'border-line bg-surface dark:bg-canvas',
          showsDetail ? ['w-[45%] border-r', isPhone && 'hidden'] : 'flex-1',
        )}
        style={showsDetail && { maxWidth: 372 * textScale }}
      >
        <View className="border-b border-line px-4 pb-2 pt-4">
          <PageHeader
            inListPane
            title={t('scope.many')}
            subtitle={t('scope.versions', { count: versions.length })}
          />
          {scope && <ApprovalLine subject={scopeSubject} />}
        </View>
        {isBegun ? (
          <RowButton selected={showsDetail && !version} onPress={() => select(current)}>
            <RowText title={t('scope.current')} caption={[scope?.statement ?? t('detail.notSavedYet')]} />
            <DraftMark kind="scope" id="scope" />
          </RowButton>
        ) : (
          <ScrollView contentContainerClassName="grow">
            <EmptyState icon={routes.scope.icon} title={t('scope.empty')} text={t('scope.why')}>
              <Button
                variant="primary"
                icon="add"
                label={t('scope.define')}
                disabled={!mayAdd(actor, 'scope')}
                onPress={() => select(current)}
              />
            </EmptyState>
          </ScrollView>
        )}
        {versions.length > 0 && (
          <>
            <View className="px-1 pt-2">
              <MenuHeading label={t('scope.saved')} />
            </View>
            <VirtualList items={versions} keyOf={idOf} renderItem={renderVersion} rowHeight={65} />
          </>
        )}
      </View>
      {version && <ScopeVersionPane version={version} onClose={() => select()} />}
      {showsDetail && !version && (
        <RecordDetail kind="scope" record={scope} newTitle={t('scope.one')} onClose={() => select()}>
          <ScopeForm />
        </RecordDetail>
      )}
    </View>
  );
}
