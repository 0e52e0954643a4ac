import { useIsFocused, type Href } from 'expo-router';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';

import { reportOpen } from '@/context/dialogs';
import { useLayout } from '@/context/layout';
import { notify, useNotice } from '@/context/notices';
import { useT } from '@/hooks';
import type { Message } from '@/lib/text/problem';
import { goBack } from '@/operations/navigation';

import { FailureBanner } from './banner';
import { Button, type ButtonProps } from './button';
import { Card } from './card';
import { NoticeBar } from './notice-bar';
import { Screen } from './screen';
import { Sheet, type SheetProps } from './sheet';
import { Column } from './stack';

interface FormScreenProps extends Pick<SheetProps, 'title' | 'subtitle' | 'aside' | 'width' | 'onKey' | 'children'> {
  /** Where closing leads when the form was opened by a link. */
  back: Href;
  onSave(): void;
  saveLabel?: string;
  /** Changes the main button's icon, or makes it disabled or busy. */
  saveButton?: Partial<ButtonProps>;
  failure: Message | undefined;
  /** Hints and other buttons, ahead of Save. */
  footer?: ReactNode;
}

/** A route under `(forms)`: a pushed page on a phone and a dialog in a wide window. */
export function FormScreen({
  back,
  onSave,
  saveLabel,
  saveButton,
  failure,
  footer,
  children,
  ...sheet
}: FormScreenProps): ReactNode {
  const t = useT();
  const { wide } = useLayout();
  const isPageOnShow = useIsFocused() && !wide;
  useLayoutEffect(() => (isPageOnShow ? reportOpen() : undefined), [isPageOnShow]);

  const isFocused = useIsFocused();
  const refusal = failure?.key;
  useEffect(() => {
    // A notice is about what was done before the form opened, or before it refused.
    if (!useNotice.getState().notice?.failure || refusal) notify(null);
  }, [refusal]);

  const banner = <FailureBanner failure={failure} />;
  const buttons = (
    <>
      {!wide && isFocused && <NoticeBar inline />}
      {!wide && banner}
      {footer}
      <Button
        kind="main"
        size="large"
        icon="checkmark"
        label={saveLabel ?? t('common.save')}
        dataSet={{ submit: '' }}
        onPress={onSave}
        {...saveButton}
      />
    </>
  );
  return wide ? (
    <Sheet {...sheet} isRoute onClose={() => goBack(back)} onSubmit={onSave} pinned={banner} footer={buttons}>
      {children}
    </Sheet>
  ) : (
    <Screen title={sheet.title} summary={sheet.subtitle} back={back} footer={buttons}>
      {children}
    </Screen>
  );
}

/** Related fields: a card on a phone's page, and bare in a dialog. */
export function FormGroup({ children }: { children: ReactNode }): ReactNode {
  const { wide } = useLayout();
  const fields = <Column gap="lg">{children}</Column>;
  return wide ? fields : <Card>{fields}</Card>;
}
