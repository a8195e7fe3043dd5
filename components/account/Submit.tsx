import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

interface Props {
  form: { submit: () => unknown; busy: boolean; error: string | undefined };
  label: string;
}

/** The end of a request form: what went wrong, and the button that sends it. */
export function Submit({ form, label }: Props) {
  return (
    <>
      {form.error ? <Notice tone="danger" text={form.error} /> : null}
      <Button variant="primary" label={label} disabled={form.busy} onPress={form.submit} />
    </>
  );
}
