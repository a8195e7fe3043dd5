import { useShowDialog } from '@/components/ui/DialogHost';
import { MenuDivider, MenuHeading, MenuItem } from '@/components/ui/Menu';
import { useWording } from '@/context/appearance';
import { deleteAll, linkagesOf, settableFields } from '@/domain/bulk/steps';
import { mayAdd } from '@/domain/permissions/grants';
import { describe } from '@/domain/records/descriptions';
import { useActor } from '@/hooks/useActor';

import { BulkSheet, type Ticked } from './BulkSheet';
import { LinkSheet, SetSheet } from './stepSheets';

export function BulkMenu(ticked: Ticked) {
  const { kind } = ticked;
  const { t, field: labelOf } = useWording();
  const actor = useActor();
  const showDialog = useShowDialog();
  const fields = settableFields(kind);

  return (
    <>
      {fields.length > 0 && <MenuHeading label={t('bulk.set')} />}
      {fields.map((field) => (
        <MenuItem
          key={field.name}
          icon="create-outline"
          label={labelOf(kind, field.name)}
          onPress={() => showDialog((close) => <SetSheet {...ticked} field={field} onClose={close} />)}
        />
      ))}
      <MenuHeading label={t('bulk.link')} />
      {linkagesOf(kind).map((linkage) => {
        const { holder, field } = linkage;
        const label = holder === kind ? labelOf(kind, field.name) : t(`${holder}.many`);
        return (
          <MenuItem
            key={holder + field.name}
            icon="link-outline"
            label={label}
            disabled={!mayAdd(actor, holder)}
            onPress={() =>
              showDialog((close) => <LinkSheet {...ticked} linkage={linkage} label={label} onClose={close} />)
            }
          />
        );
      })}
      {describe(kind).lifetime === undefined && (
        <>
          <MenuDivider />
          <MenuItem
            icon="trash-outline"
            destructive
            label={t('common.delete')}
            onPress={() =>
              showDialog((close) => (
                <BulkSheet
                  {...ticked}
                  step="delete"
                  title={t('common.delete')}
                  editsFor={deleteAll}
                  onClose={close}
                />
              ))
            }
          />
        </>
      )}
    </>
  );
}
